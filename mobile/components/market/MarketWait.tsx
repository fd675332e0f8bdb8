import { useTranslation } from 'react-i18next';
import { LoadFailed } from '@/components/ui/LoadFailed';
import { Loading } from '@/components/ui/Loading';
import { useOnline } from '@/hooks/useOnline';
import { problemOf } from '@/services/problems';

interface Props {
  query: { error: Error | null; refetch: () => unknown };
}

/** Stands in for what has not loaded, and says why. */
export function MarketWait({ query: { error, refetch } }: Props) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const retry = () => refetch();

  if (!isOnline)
    return (
      <LoadFailed
        title={t('market.offlineTitle')}
        message={t('market.offlineMessage')}
        onRetry={retry}
      />
    );
  return error ? (
    <LoadFailed message={problemOf(error).message} onRetry={retry} />
  ) : (
    <Loading />
  );
}
