import type { PlantDetails } from '@dahlia/domain/garden/editPlant';
import { COLORS } from '@dahlia/domain/library/variety';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSection } from '@/components/forms/FormSection';
import { BoundMultiChoiceField } from '@/components/forms/MultiChoiceField';
import { BoundNotesField } from '@/components/forms/NotesField';
import { BoundSelectField } from '@/components/forms/SelectField';
import { BoundTextField } from '@/components/forms/TextField';
import { Row } from '@/components/layout/Row';
import {
  colorChoices,
  formChoices,
  sizeChoices,
} from '@/components/library/traitChoices';

interface Props {
  control: Control<PlantDetails>;
  /** The plant's present colors, which may be words outside the usual list. */
  colors?: readonly string[];
  nameHint?: string;
  autoFocus?: boolean;
}

export function PlantFields({
  control,
  colors = [],
  nameHint,
  autoFocus,
}: Props) {
  const { t } = useTranslation();
  const unknown = { value: null, label: t('garden.form.unknown') };
  return (
    <>
      <BoundTextField
        control={control}
        name="label"
        label={t('garden.form.name')}
        hint={nameHint}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormSection title={t('garden.form.looks')} icon="flower-outline">
        <Row wrap align="flex-start">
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
      </FormSection>
      <FormSection title={t('garden.form.more')} icon="document-text-outline">
        <BoundTextField
          control={control}
          name="hybridizer"
          label={t('traits.hybridizer')}
          autoCapitalize="words"
        />
        <BoundNotesField
          control={control}
          name="notes"
          label={t('garden.form.notes')}
        />
      </FormSection>
    </>
  );
}
