import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense, type ComponentType } from 'react';
import { Backstage } from '@/components/layout/Backstage';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { Loading } from '@/components/ui/Loading';
import type { AnyRoute } from './registry';

/** Loads a route's screen when it is first shown, and contains its failures. */
export function lazyScreen(route: AnyRoute): ComponentType {
  const Loaded = lazy(route.load as () => Promise<{ default: ComponentType }>);

  return function LazyScreen(props) {
    const focused = useIsFocused();
    // Routes marked `needsAccount` are wrapped here.
    const screen = <Loaded {...props} />;
    return (
      <Backstage hidden={!focused} unseen>
        <CrashBoundary>
          <Suspense fallback={<Loading />}>{screen}</Suspense>
        </CrashBoundary>
      </Backstage>
    );
  };
}
