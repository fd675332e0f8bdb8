import { derivedId } from '../common/ids';
import { compareText } from '../common/text';
import type { Variety } from '../library/variety';
import { linkedTo, type Garden, type GardenView } from '../records/view';
import { add, remove, type Change } from '../sync/edit';

const wishesFor = (garden: GardenView, varietyId: string) =>
  linkedTo(garden, varietyId, 'wishlistItem');

export const isWished = (garden: GardenView, varietyId: string): boolean =>
  wishesFor(garden, varietyId).length > 0;

/** The id follows from the variety, so two phones make one wish. */
export const addWish = (varietyId: string, addedAt: string): Change =>
  add('wishlistItem', derivedId('wishlistItem', varietyId), {
    varietyId,
    addedAt,
  });

export const removeWish = (garden: GardenView, varietyId: string): Change[] =>
  wishesFor(garden, varietyId).map(remove);

/** Each wished variety once, by name. */
export function wishedVarieties(garden: Garden): Variety[] {
  const varieties = garden
    .all('wishlistItem')
    .flatMap(({ fields }) => garden.variety(fields.varietyId) ?? []);
  return Array.from(new Set(varieties)).sort((a, b) =>
    compareText(a.nameSort, b.nameSort)
  );
}
