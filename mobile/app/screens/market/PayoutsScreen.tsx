import { formatMoney } from '@dahlia/domain/market/money';
import { PROTECTION_DAYS } from '@dahlia/domain/market/orderMachine';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { MarketOfflineNotice } from '@/components/market/MarketOfflineNotice';
import { MarketWait } from '@/components/market/MarketWait';
import { Button } from '@/components/ui/Button';
import { FigureTile } from '@/components/ui/FigureTile';
import { Notice } from '@/components/ui/Notice';
import { useMarketQuery } from '@/hooks/market/useMarketQuery';
import { useSite } from '@/hooks/useSite';
import { marketService } from '@/services/market.service';
import { openProcessorPage } from '@/services/processorPage';
import { changeMarket } from '@/stores/market';

export default function PayoutsScreen() {
  const { t } = useTranslation();
  const isLocal = useSite()?.mode === 'local';
  const query = useMarketQuery(
    ['payouts'],
    marketService.payoutAccount,
    ({ status }) => status === 'unfinished'
  );
  const setUp = useMutation({
    mutationFn: () =>
      changeMarket(async () =>
        openProcessorPage((await marketService.payoutSetup()).url)
      ),
  });
  if (!query.data)
    return (
      <Screen title={t('payouts.title')}>
        <MarketWait query={query} />
      </Screen>
    );

  const { status, waitingCents } = query.data;
  const isReady = status === 'ready';
  return (
    <Screen
      title={t('payouts.title')}
      footer={
        !isReady && (
          <Button
            label={t('payouts.setUp')}
            busy={setUp.isPending}
            onPress={() => setUp.mutate()}
          />
        )
      }
    >
      <MarketOfflineNotice />
      <Row>
        <FigureTile
          icon="cash-outline"
          tone="gold"
          label={t('payouts.waiting')}
          value={formatMoney(waitingCents)}
        />
      </Row>
      <Notice
        tone={isReady ? 'good' : 'action'}
        message={t(`payouts.${status}`, { days: PROTECTION_DAYS })}
      />
      {isLocal && <Notice tone="gold" message={t('market.practice')} />}
    </Screen>
  );
}
