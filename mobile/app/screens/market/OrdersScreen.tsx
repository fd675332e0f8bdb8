import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Screen } from '@/components/layout/Screen';
import { MarketList } from '@/components/market/MarketList';
import { OrderCard } from '@/components/market/OrderCard';
import { NothingHere } from '@/components/ui/NothingHere';
import { useMarketPages } from '@/hooks/market/useMarketQuery';
import { marketService } from '@/services/market.service';

const SIDES = ['buyer', 'seller'] as const;

export default function OrdersScreen() {
  const { t } = useTranslation();
  const [side, setSide] = useState<(typeof SIDES)[number]>('buyer');
  const pages = useMarketPages(['orders', side], cursor =>
    marketService.orders(side, cursor)
  );
  const options = SIDES.map(value => ({
    value,
    label: t(`orders.sides.${value}`),
  }));

  return (
    <Screen
      scroll={false}
      title={t('orders.title')}
      toolbar={
        <ChoiceField
          hideLabel
          label={t('orders.title')}
          options={options}
          value={side}
          onChange={setSide}
        />
      }
    >
      <MarketList
        pages={pages}
        renderItem={order => <OrderCard order={order} side={side} />}
        empty={
          <NothingHere
            icon="receipt-outline"
            title={t(`orders.none.${side}`)}
            message={t('orders.noneMessage')}
          />
        }
      />
    </Screen>
  );
}
