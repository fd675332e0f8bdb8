import { pickShots, type Shot } from '@/services/photoLibrary';
import { problemOf } from '@/services/problems';
import { showToast } from '../toasts';

/** Lets the grower pick photos. A failure shows as a toast. */
export const importShots = (most?: number): Promise<Shot[]> =>
  pickShots(most).catch(error => {
    showToast(problemOf(error).message, { failed: true });
    return [];
  });
