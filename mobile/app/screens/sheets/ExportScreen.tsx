import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { NothingHere } from '@/components/ui/NothingHere';
import { Notice } from '@/components/ui/Notice';
import { useIsMember } from '@/hooks/useUser';
import { useWorkbookExport } from '@/hooks/useWorkbookExport';
import { problemOf } from '@/services/problems';
import { useGardenState } from '@/stores/garden/gardenState';

export default function ExportScreen() {
  const { t } = useTranslation();
  const isMember = useIsMember();
  const held = useGardenState(state => state.held.length);
  const { mutate, isPending, error, data: name } = useWorkbookExport();
  return (
    <Screen
      title={t('sheets.export')}
      footer={
        <Button
          label={t('sheets.exportAction')}
          icon="share-outline"
          busy={isPending}
          onPress={() => mutate()}
        />
      }
    >
      {error && <Notice tone="bad" message={problemOf(error).message} />}
      {name && (
        <Notice
          tone="good"
          icon="checkmark-circle-outline"
          message={t('sheets.exported', { name })}
        />
      )}
      {held > 0 && (
        <Notice tone="watch" message={t('sheets.heldBack', { count: held })} />
      )}
      {!isMember && <Notice message={t('sheets.exportReason')} />}
      <NothingHere
        icon="grid-outline"
        title={t('sheets.exportTitle')}
        message={t('sheets.exportMessage')}
      />
    </Screen>
  );
}
