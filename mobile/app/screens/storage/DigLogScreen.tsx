import { useTranslation } from 'react-i18next';
import { DigRun } from '@/components/storage/DigRun';
import { MembersOnly } from '@/components/storage/MembersOnly';
import { Loading } from '@/components/ui/Loading';
import { useDigSettings } from '@/hooks/useDigSettings';

export default function DigLogScreen() {
  const { t } = useTranslation();
  const [settings, change] = useDigSettings();
  return (
    <MembersOnly title={t('digging.title')}>
      {settings ? (
        <DigRun settings={settings} onSettings={change} />
      ) : (
        <Loading />
      )}
    </MembersOnly>
  );
}
