import type { ParseKeys } from 'i18next';
import type { IconName } from '@/theme/icons';

type StackParams = ReactNavigation.RootParamList;

/** The screens that can open without being told of a record. */
type JobRoute = {
  [Name in keyof StackParams]: undefined extends StackParams[Name]
    ? Name
    : never;
}[keyof StackParams];

export interface GardenJob {
  label: ParseKeys;
  icon: IconName;
  route: JobRoute;
  /** When growers do it, from 1 for January. It then stands first. */
  months: readonly number[];
}

/** The year's jobs, which the Garden tab links to. */
const GARDEN_JOBS: readonly GardenJob[] = [
  {
    label: 'startSeason.title',
    icon: 'sunny-outline',
    route: 'StartSeason',
    months: [3, 4, 5, 6],
  },
  {
    label: 'bloomWalk.title',
    icon: 'flower-outline',
    route: 'BloomWalk',
    months: [7, 8, 9],
  },
  {
    label: 'seasonSummary.title',
    icon: 'stats-chart-outline',
    route: 'SeasonSummary',
    months: [12, 1],
  },
  {
    label: 'photos.camera.title',
    icon: 'camera-outline',
    route: 'Camera',
    months: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
  },
  {
    label: 'digging.title',
    icon: 'basket-outline',
    route: 'DigLog',
    months: [10, 11, 12],
  },
  {
    label: 'storage.title',
    icon: 'cube-outline',
    route: 'Storage',
    months: [11, 12, 1, 2, 3, 4],
  },
  {
    label: 'digging.divideTitle',
    icon: 'cut-outline',
    route: 'Divide',
    months: [3, 4],
  },
  {
    label: 'cuttings.title',
    icon: 'leaf-outline',
    route: 'Cuttings',
    months: [2, 3, 4],
  },
  {
    label: 'wishlist.title',
    icon: 'heart-outline',
    route: 'Wishlist',
    months: [12, 1, 2],
  },
  {
    label: 'crosses.title',
    icon: 'git-merge-outline',
    route: 'Crosses',
    months: [4, 7, 8, 9, 10],
  },
  {
    label: 'judging.title',
    icon: 'walk-outline',
    route: 'JudgingWalk',
    months: [8, 9, 10],
  },
  {
    label: 'sheets.import',
    icon: 'download-outline',
    route: 'Import',
    months: [],
  },
  {
    label: 'sheets.export',
    icon: 'share-outline',
    route: 'Export',
    months: [],
  },
];

/** The jobs in season come first, then those whose season is nearest. */
export function jobsFor(month: number): GardenJob[] {
  const wait = ({ months }: GardenJob) =>
    Math.min(12, ...months.map(each => (each - month + 12) % 12));
  return [...GARDEN_JOBS].sort((a, b) => wait(a) - wait(b));
}
