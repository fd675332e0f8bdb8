import { useIsFocused } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/account/AccountGate';
import { Backstage } from '@/components/layout/Backstage';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { loadOnDemand } from '@/components/layout/loadOnDemand';
import { Loading } from '@/components/ui/Loading';
import type { AnyRoute } from './registry';

/** Loads a route's screen when it is first shown, and contains its failures. */
export function lazyScreen(route: AnyRoute): ComponentType {
  const Loaded = loadOnDemand(
    route.load as () => Promise<{ default: ComponentType }>,
    <Loading />
  );

  return function LazyScreen(props) {
    const focused = useIsFocused();
    const { t } = useTranslation();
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
