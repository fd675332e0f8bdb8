import type { TabName } from '@/app/routes/route';
import type { IconName } from '@/theme/icons';

interface TabItem {
  name: TabName;
  icon: IconName;
  chosenIcon: IconName;
}

export const TAB_ITEMS: TabItem[] = [
  { name: 'Library', icon: 'book-outline', chosenIcon: 'book' },
  { name: 'Garden', icon: 'flower-outline', chosenIcon: 'flower' },
  { name: 'Map', icon: 'map-outline', chosenIcon: 'map' },
  { name: 'Market', icon: 'storefront-outline', chosenIcon: 'storefront' },
  { name: 'Account', icon: 'person-outline', chosenIcon: 'person' },
];
