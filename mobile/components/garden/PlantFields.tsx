import type { PlantDetails } from '@dahlia/domain/garden/editPlant';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSection } from '@/components/forms/FormSection';
import { BoundNotesField } from '@/components/forms/NotesField';
import { BoundTextField } from '@/components/forms/TextField';
import { TraitFields } from '@/components/library/TraitFields';

interface Props {
  control: Control<PlantDetails>;
  /** The plant's present colors, which may be words outside the usual list. */
  colors?: readonly string[];
  nameHint?: string;
  autoFocus?: boolean;
}

export function PlantFields({ control, colors, nameHint, autoFocus }: Props) {
  const { t } = useTranslation();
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
        <TraitFields control={control} colors={colors} />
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
