import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/account/AccountGate';
import { Backstage } from '@/components/layout/Backstage';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { loadOnDemand } from '@/components/layout/loadOnDemand';
import { Loading } from '@/components/ui/Loading';
import type { AnyRoute } from './registry';

/** Loads a route's screen when it is first shown, and contains its failures. */
export function lazyScreen(route: AnyRoute): ComponentType {
  // Remembered, so that covering a screen does not draw it again.
  const Loaded = memo(
    'screen' in route
      ? (route.screen as ComponentType)
      : loadOnDemand(
          route.load as () => Promise<{ default: ComponentType }>,
          <Loading />
        )
  );

  return function LazyScreen(props) {
    const focused = useIsFocused();
    const { t } = useTranslation();
    // Fetched while the garden is read. If it fails, the screen will say so.
    useEffect(() => {
      if ('load' in route && route.needsAccount)
        route.load().catch(() => undefined);
    }, []);
    const screen = <Loaded {...props} />;
    return (
      <Backstage hidden={!focused} unseen>
        <CrashBoundary>
          {route.needsAccount ? (
            <AccountGate title={t(`tabs.${route.tab}`)}>{screen}</AccountGate>
          ) : (
            screen
          )}
        </CrashBoundary>
      </Backstage>
    );
  };
}
