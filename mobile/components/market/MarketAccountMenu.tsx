import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '@/components/forms/SwitchField';
import { Card } from '@/components/ui/Card';
import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import { useMarketQuery } from '@/hooks/market/useMarketQuery';
import { marketService } from '@/services/market.service';
import { changeMarket } from '@/stores/market';

interface Props {
  userId: string;
}

export function MarketAccountMenu({ userId }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const alerts = useMarketQuery(['alerts'], marketService.alerts).data;

  return (
    <>
      <MenuGroup title={t('market.buyingAndSelling')}>
        <MenuRow
          icon="receipt-outline"
          label={t('orders.title')}
          onPress={() => navigate('Orders')}
        />
        <MenuRow
          icon="pricetags-outline"
          label={t('listing.mine')}
          onPress={() => navigate('OwnListings')}
        />
        <MenuRow
          icon="storefront-outline"
          label={t('storefront.mine')}
          onPress={() => navigate('Storefront', { sellerId: userId })}
        />
        <MenuRow
          icon="card-outline"
          label={t('payouts.title')}
          onPress={() => navigate('Payouts')}
        />
        <MenuRow
          icon="ban-outline"
          label={t('safety.blockedUsers')}
          onPress={() => navigate('BlockedUsers')}
        />
      </MenuGroup>
      {alerts && (
        <Card>
          <SwitchField
            label={t('market.wishlistMail')}
            value={alerts.wanted}
            onChange={wanted =>
              changeMarket(() => marketService.setAlerts(wanted))
            }
          />
        </Card>
      )}
    </>
  );
}
