import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';

export default function GardenScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Garden')} />;
}
