import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { prefetchLibrary } from '@/hooks/useVarietySearch';

const opensOnLibrary =
  Platform.OS !== 'web' || ['/', '/library'].includes(location.pathname);
if (opensOnLibrary) prefetchLibrary();

registerRootComponent(App);
