import type { Sowing } from '@dahlia/domain/records/record';
import { add, remove, update } from '@dahlia/domain/sync/edit';
import { useTranslation } from 'react-i18next';
import { BoundCountField } from '@/components/forms/CountField';
import { BoundDayField } from '@/components/forms/DayField';
import { Row } from '@/components/layout/Row';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useEditForm } from '@/hooks/useEditForm';
import { useToday } from '@/hooks/useToday';
import { newId } from '@/services/ids';
import { saveWithUndo } from '@/stores/garden/saveEdit';

interface Props {
  crossId: string;
  sowing?: Sowing;
  seedsLeft: number | null;
  onClose: () => void;
}

export function SowingSheet({ crossId, sowing, seedsLeft, onClose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { control, isDirty, submit } = useEditForm({
    initial: {
      sownOn: sowing ? sowing.fields.sownOn : today,
      // A blank count is the record's own schema's to refuse, at the field.
      sown: (sowing ? sowing.fields.sown : seedsLeft || null) as number,
      germinated: sowing?.fields.germinated ?? null,
    },
    toEdit: (values, touched) => ({
      label: t('sowings.saved'),
      changes: [
        sowing
          ? update(sowing, touched)
          : add('sowing', newId(), { crossId, ...values }),
      ],
    }),
    onSaved: onClose,
  });

  async function deleteSowing(record: Sowing) {
    const edit = { label: t('sowings.deleted'), changes: [remove(record)] };
    if (await saveWithUndo(edit)) onClose();
  }

  return (
    <Sheet
      open
      title={t(sowing ? 'sowings.one' : 'sowings.add')}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <Row>
          {sowing && (
            <Button
              variant="danger"
              label={t('common.delete')}
              onPress={() => deleteSowing(sowing)}
            />
          )}
          <Button grow label={t('common.save')} onPress={submit} />
        </Row>
      }
    >
      <BoundCountField
        control={control}
        name="sown"
        label={t('sowings.sown')}
      />
      <BoundCountField
        control={control}
        name="germinated"
        label={t('sowings.germinated')}
        hint={t('sowings.germinatedHint')}
      />
      <BoundDayField
        control={control}
        name="sownOn"
        label={t('sowings.sownOn')}
      />
    </Sheet>
  );
}
