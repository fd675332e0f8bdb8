import { mayRepeat, type EntryValues } from '@dahlia/domain/storage/entries';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BoundChoiceField } from '@/components/forms/BoundChoiceField';
import { useGarden } from '@/hooks/useGarden';

interface Props {
  control: Control<EntryValues>;
}

/** Asks whether a new potting is one that a cutting round already took. */
export function EntryPottingField({ control }: Props) {
  const { t } = useTranslation();
  const count = mayRepeat(useGarden(), useWatch({ control }) as EntryValues);
  if (count === 0) return null;
  return (
    <BoundChoiceField
      control={control}
      name="isRepeat"
      label={t('stock.form.inRounds', { count })}
      options={[
        { value: true, label: t('stock.form.samePotting') },
        { value: false, label: t('stock.form.morePotting') },
      ]}
    />
  );
}
