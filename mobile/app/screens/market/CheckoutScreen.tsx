import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { Screen } from '@/components/layout/Screen';
import { CheckoutForm } from '@/components/market/CheckoutForm';
import { MarketWait } from '@/components/market/MarketWait';
import { useListing } from '@/hooks/market/useListing';

export default function CheckoutScreen({ route }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const query = useListing(route.params.listingId);
  if (query.data) return <CheckoutForm listing={query.data} />;
  return (
    <Screen title={t('checkout.title')}>
      <MarketWait query={query} />
    </Screen>
  );
}
