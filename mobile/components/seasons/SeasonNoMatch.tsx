import { useTranslation } from 'react-i18next';
import { NothingHere } from '@/components/ui/NothingHere';

export function SeasonNoMatch() {
  const { t } = useTranslation();
  return (
    <NothingHere
      icon="search-outline"
      title={t('bloomWalk.noMatch')}
      message={t('bloomWalk.noMatchMessage')}
    />
  );
}
