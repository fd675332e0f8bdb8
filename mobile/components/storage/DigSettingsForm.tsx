import { daySchema, storeSeasonOf, yearOf } from '@dahlia/domain/common/days';
import { refuse } from '@dahlia/domain/rules/rule';
import type { DigSettings } from '@dahlia/domain/storage/digLog';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BoundChoiceField } from '@/components/forms/BoundChoiceField';
import { BoundDayField } from '@/components/forms/DayField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useSubmit } from '@/hooks/useSubmit';
import { useToday } from '@/hooks/useToday';
import { DigStorageFields } from './DigStorageFields';

interface Props {
  settings: DigSettings;
  onChange: (settings: DigSettings) => void;
  onClose: () => void;
}

export function DigSettingsForm({ settings, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm({ defaultValues: settings });
  const { control } = form;
  const day = daySchema
    .catch(today)
    .parse(useWatch({ control, name: 'dugOn' }));
  const submit = useSubmit(form, async values => {
    if (!values.dugOn) refuse('dugOn', t('stock.form.needsDate'));
    if (values.dugOn > today) refuse('dugOn', t('digging.future'));
    onChange({ ...values, location: values.location.trim() });
    onClose();
  });

  return (
    <Sheet
      open
      title={t('digging.settings')}
      subtitle={t('digging.settingsDetail')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={submit} />}
    >
      <DigStorageFields control={control} onSubmit={submit} />
      <BoundDayField
        control={control}
        name="dugOn"
        label={t('digging.date')}
        clearable={false}
        onChange={typed => {
          const chosen = daySchema.catch(today).parse(typed);
          form.setValue('year', storeSeasonOf(chosen));
        }}
      />
      <BoundChoiceField
        control={control}
        name="year"
        label={t('digging.season')}
        options={[yearOf(day) - 1, yearOf(day)].map(value => ({
          value,
          label: `${value}`,
        }))}
      />
    </Sheet>
  );
}
