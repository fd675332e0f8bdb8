import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ListingCard } from '@/components/market/ListingCard';
import { MarketList } from '@/components/market/MarketList';
import { Button } from '@/components/ui/Button';
import { NothingHere } from '@/components/ui/NothingHere';
import { useMarketPages } from '@/hooks/market/useMarketQuery';
import { marketService } from '@/services/market.service';

export default function OwnListingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pages = useMarketPages(['own'], marketService.ownListings);
  return (
    <Screen
      scroll={false}
      title={t('listing.mine')}
      footer={
        <Button
          icon="add"
          label={t('listing.new')}
          onPress={() => navigation.navigate('ListingEditor')}
        />
      }
    >
      <MarketList
        pages={pages}
        renderItem={item => <ListingCard listing={item} />}
        empty={
          <NothingHere
            icon="pricetags-outline"
            title={t('listing.noneTitle')}
            message={t('market.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
