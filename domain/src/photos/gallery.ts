import type { Day } from '../common/days';
import { compareText } from '../common/text';
import { newestPhotoFirst } from '../garden/plantFacts';
import type { Photo, Plant, Seedling } from '../records/record';
import { find, type GardenView } from '../records/view';
import { update, type Change } from '../sync/edit';

/** Where a photo belongs. With neither id it is in the Gallery alone. */
export interface PhotoPlace {
  plantId?: string | null;
  seedlingId?: string | null;
}

export const subjectAt = (
  garden: GardenView,
  { plantId, seedlingId }: PhotoPlace
): Plant | Seedling | undefined =>
  find(garden, 'plant', plantId) ?? find(garden, 'seedling', seedlingId);

export const movePhoto = (
  photo: Photo,
  { plantId = null, seedlingId = null }: PhotoPlace
): Change => update(photo, { plantId, seedlingId });

export interface PhotoMonth {
  firstDay: Day;
  photos: Photo[];
}

/** The newest month first, and in each the newest photo. */
export function photosByMonth(
  photos: readonly Photo[],
  dayOf: (photo: Photo) => Day
): PhotoMonth[] {
  const months = new Map<string, Photo[]>();
  for (const photo of photos) {
    const month = dayOf(photo).slice(0, 7);
    const others = months.get(month);
    if (others) others.push(photo);
    else months.set(month, [photo]);
  }
  return Array.from(months, ([month, some]) => ({
    firstDay: `${month}-01`,
    photos: some.sort(newestPhotoFirst),
  })).sort((a, b) => compareText(b.firstDay, a.firstDay));
}
