import type { Change } from '@dahlia/domain/sync/edit';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/layout/Row';
import { Button } from '@/components/ui/Button';
import { saveWithUndo } from '@/stores/garden/saveEdit';

interface Props {
  onSave: () => unknown;
  /** For an entry that exists: the changes that take it away. */
  removal?: Change[];
  onRemoved: () => void;
}

export function EntryFooter({ onSave, removal, onRemoved }: Props) {
  const { t } = useTranslation();
  async function removeEntry(changes: Change[]) {
    const label = t('stock.form.removed');
    if (await saveWithUndo({ label, changes })) onRemoved();
  }
  return (
    <Row wrap>
      {removal && (
        <Button
          variant="danger"
          label={t('stock.form.undoEntry')}
          onPress={() => removeEntry(removal)}
          grow
        />
      )}
      <Button label={t('common.save')} onPress={onSave} grow />
    </Row>
  );
}
