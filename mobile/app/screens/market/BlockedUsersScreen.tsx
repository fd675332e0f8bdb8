import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { MarketWait } from '@/components/market/MarketWait';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { NothingHere } from '@/components/ui/NothingHere';
import { useMarketQuery } from '@/hooks/market/useMarketQuery';
import { marketService } from '@/services/market.service';
import { changeMarket } from '@/stores/market';

export default function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useMarketQuery(['blocked'], marketService.blocked);
  const blocked = query.data?.items;

  return (
    <Screen title={t('safety.blockedUsers')}>
      {!blocked && <MarketWait query={query} />}
      {blocked?.length === 0 && (
        <NothingHere
          icon="ban-outline"
          title={t('safety.nobodyTitle')}
          message={t('safety.nobodyMessage')}
        />
      )}
      {blocked?.map(({ id, name }) => (
        <ListCard
          key={id}
          title={name}
          action={
            <Button
              small
              variant="secondary"
              label={t('safety.unblock')}
              onPress={() => changeMarket(() => marketService.unblock(id))}
            />
          }
        />
      ))}
    </Screen>
  );
}
