import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useOnline } from '@/hooks/useOnline';

export function MarketOfflineNotice() {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Notice
      tone="watch"
      icon="cloud-offline-outline"
      message={t('market.offline')}
    />
  );
}
