import { useWindowDimensions } from 'react-native';
import { size } from '@/theme/tokens';

/** Whether the sidebar stands in for the tab bar. */
export const useIsWide = (): boolean =>
  useWindowDimensions().width >= size.sidebarFrom;
