import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { HeldEditCard } from '@/components/sync/HeldEditCard';
import { Button } from '@/components/ui/Button';
import { NothingHere } from '@/components/ui/NothingHere';
import { Notice } from '@/components/ui/Notice';
import { useGardenState } from '@/stores/garden/gardenState';
import { syncNow } from '@/stores/garden/openGarden';

export default function UnsentWorkScreen() {
  const { t } = useTranslation();
  const { unsent, held, failure } = useGardenState();
  const [isSending, setSending] = useState(false);

  async function send() {
    setSending(true);
    await syncNow();
    setSending(false);
  }

  return (
    <Screen
      title={t('sync.title')}
      footer={
        unsent > 0 && (
          <Button label={t('sync.sendNow')} busy={isSending} onPress={send} />
        )
      }
    >
      {unsent > 0 && (
        <Notice
          icon="cloud-upload-outline"
          title={t('sync.unsentCount', { count: unsent })}
          message={[t('sync.safeHere'), failure].filter(Boolean).join(' ')}
        />
      )}
      {held.length > 0 && <SectionHeading title={t('sync.needsAttention')} />}
      {held.map(each => (
        <HeldEditCard key={each.entry.edit.id} held={each} />
      ))}
      {unsent + held.length === 0 && (
        <NothingHere
          icon="cloud-done-outline"
          tone="good"
          title={t('sync.allSent')}
          message={t('sync.allSentMessage')}
        />
      )}
    </Screen>
  );
}
