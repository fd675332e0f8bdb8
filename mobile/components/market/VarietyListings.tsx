import { useTranslation } from 'react-i18next';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { useMarketPages } from '@/hooks/market/useMarketQuery';
import { useOnline } from '@/hooks/useOnline';
import { marketService } from '@/services/market.service';
import { problemOf } from '@/services/problems';
import { ListingCard } from './ListingCard';

interface Props {
  varietyId: string;
}

export function VarietyListings({ varietyId }: Props) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { items, error, refetch, hasMore, loadMore } = useMarketPages(
    ['listings', { varietyId }],
    cursor => marketService.listings({ varietyId }, cursor)
  );

  function content() {
    if (!isOnline)
      return (
        <Notice
          icon="cloud-offline-outline"
          message={t('market.offlineTitle')}
        />
      );
    if (error)
      return (
        <Notice
          tone="bad"
          message={problemOf(error).message}
          action={{ label: t('common.retry'), onPress: () => refetch() }}
        />
      );
    if (!items) return <Loading />;
    if (items.length === 0)
      return (
        <Notice
          tone="neutral"
          icon="pricetag-outline"
          message={t('market.nobodySells')}
        />
      );
    return items.map(item => <ListingCard key={item.id} listing={item} />);
  }

  return (
    <Stack gap="sm">
      <SectionHeading title={t('market.forSale')} />
      {content()}
      {hasMore && (
        <Button
          variant="quiet"
          label={t('market.showMore')}
          onPress={loadMore}
        />
      )}
    </Stack>
  );
}
