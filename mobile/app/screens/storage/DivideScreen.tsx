import { useTranslation } from 'react-i18next';
import { DivideRun } from '@/components/storage/DivideRun';
import { MembersOnly } from '@/components/storage/MembersOnly';

export default function DivideScreen() {
  const { t } = useTranslation();
  return (
    <MembersOnly title={t('digging.divideTitle')}>
      <DivideRun />
    </MembersOnly>
  );
}
