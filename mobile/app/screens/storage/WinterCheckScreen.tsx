import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { CheckRun } from '@/components/storage/CheckRun';
import { MembersOnly } from '@/components/storage/MembersOnly';

export default function WinterCheckScreen({
  route,
}: ScreenProps<'WinterCheck'>) {
  const { t } = useTranslation();
  return (
    <MembersOnly title={t('counting.checkTitle')}>
      <CheckRun place={route.params?.place ?? ''} />
    </MembersOnly>
  );
}
