import type { Cross } from '@dahlia/domain/records/record';
import { update } from '@dahlia/domain/sync/edit';
import { useTranslation } from 'react-i18next';
import { BoundCountField } from '@/components/forms/CountField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useEditForm } from '@/hooks/useEditForm';

interface Props {
  cross: Cross;
  onClose: () => void;
}

export function SeedCountSheet({ cross, onClose }: Props) {
  const { t } = useTranslation();
  const { podCount, seedCount, seedParentId } = cross.fields;
  const { control, isDirty, submit } = useEditForm({
    initial: { podCount, seedCount },
    toEdit: (_values, touched) => ({
      label: t('crosses.saved'),
      changes: [update(cross, touched)],
    }),
    onSaved: onClose,
  });
  return (
    <Sheet
      open
      title={t('crosses.recordSeed')}
      dirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <BoundCountField
        autoFocus
        control={control}
        name="seedCount"
        label={t('crosses.seeds')}
        hint={t('crosses.seedsHint')}
        onSubmitEditing={submit}
      />
      {!!seedParentId && (
        <BoundCountField
          stepper
          control={control}
          name="podCount"
          label={t('crosses.pods')}
        />
      )}
    </Sheet>
  );
}
