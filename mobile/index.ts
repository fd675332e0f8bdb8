import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { prefetchLibrary } from '@/hooks/useVarietySearch';
import { loadSharedScript } from '@/services/sharedScript';

const opensOnLibrary =
  Platform.OS !== 'web' || ['/', '/library'].includes(location.pathname);
if (opensOnLibrary) prefetchLibrary();

registerRootComponent(App);
// If this fails, the screen that needs it tries again and says so.
if (!opensOnLibrary) loadSharedScript().catch(() => undefined);
