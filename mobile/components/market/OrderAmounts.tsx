import { type Amounts, formatMoney } from '@dahlia/domain/market/money';
import type { Order } from '@dahlia/domain/market/order';
import { useTranslation } from 'react-i18next';
import { DetailsCard } from '@/components/ui/DetailsCard';
import { describeUnits } from '@/locales/describeMarket';

interface Props {
  order: Pick<Order, 'name' | 'type' | 'qty' | 'priceCents' | 'shippingCents'> &
    Amounts;
  forSeller?: boolean;
}

export function OrderAmounts({ order, forSeller }: Props) {
  const { t } = useTranslation();
  const { type, qty, priceCents } = order;
  return (
    <DetailsCard
      title={order.name}
      icon="receipt-outline"
      details={[
        {
          label: t('checkout.items'),
          value: `${describeUnits(type, qty)} × ${formatMoney(priceCents)}`,
        },
        {
          label: t('checkout.shipping'),
          value: formatMoney(order.shippingCents),
        },
        { label: t('checkout.total'), value: formatMoney(order.totalCents) },
        forSeller && {
          label: t('checkout.fee'),
          value: formatMoney(order.feeCents),
        },
        forSeller && {
          label: t('checkout.payout'),
          value: formatMoney(order.payoutCents),
        },
      ]}
    />
  );
}
