import { COLORS, type Traits } from '@dahlia/domain/library/variety';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BoundMultiChoiceField } from '@/components/forms/MultiChoiceField';
import { BoundSelectField } from '@/components/forms/SelectField';
import { Row } from '@/components/layout/Row';
import { colorChoices, formChoices, sizeChoices } from './traitChoices';

interface Props<Values extends Traits> {
  control: Control<Values>;
  /** The present colors, which may be words outside the usual list. */
  colors?: readonly string[];
}

/** Form, size and colors, in any form that holds them. */
export function TraitFields<Values extends Traits>({
  control: wholeForm,
  colors = [],
}: Props<Values>) {
  const { t } = useTranslation();
  // A form's control cannot be narrowed to some of its fields.
  const control = wholeForm as unknown as Control<Traits>;
  const unknown = { value: null, label: t('traits.unknown') };
  return (
    <>
      <Row wrap align="flex-start" gap="md">
        <BoundSelectField
          grow
          control={control}
          name="form"
          label={t('traits.form')}
          options={[unknown, ...formChoices()]}
        />
        <BoundSelectField
          grow
          control={control}
          name="sizeClass"
          label={t('traits.size')}
          options={[unknown, ...sizeChoices()]}
        />
      </Row>
      <BoundMultiChoiceField
        control={control}
        name="colors"
        label={t('traits.color')}
        options={colorChoices(Array.from(new Set([...COLORS, ...colors])))}
      />
    </>
  );
}
