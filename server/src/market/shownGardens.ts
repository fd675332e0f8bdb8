import { type Day, utcDayOf } from '@dahlia/domain/common/days';
import { inOwnOrder } from '@dahlia/domain/garden/ownOrder';
import { activePlants } from '@dahlia/domain/garden/plantSummaries';
import type { ShownPlant } from '@dahlia/domain/market/listing';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Services } from '../platform/services';
import { lockGarden } from '../sync/push';
import { loadGarden } from '../sync/queries';
import { gardens } from '../sync/tables';
import { storefrontPictures } from './tables';

const GARDENS_KEPT = 100;

/** Gives names and pictures only, and opens just those pictures to others. */
async function showGarden(
  tx: Database,
  ownerId: string,
  today: Day
): Promise<ShownPlant[]> {
  // Or a slow request could reopen a picture that a later one has closed.
  await lockGarden(tx, ownerId);
  const garden = await loadGarden(tx, ownerId, [
    'plant',
    'seedling',
    'photo',
    'seasonRecord',
    'digRecord',
  ]);
  const plants = inOwnOrder(activePlants(garden, today)).map(
    ({ name, traits, picture }) => ({
      name,
      traits,
      mediaId: picture?.fields.mediaId ?? null,
    })
  );
  const shown = plants.flatMap(({ mediaId }) => mediaId ?? []);
  await tx
    .delete(storefrontPictures)
    .where(eq(storefrontPictures.ownerId, ownerId));
  if (shown.length > 0)
    await tx
      .insert(storefrontPictures)
      .values(shown.map(mediaId => ({ mediaId, ownerId })))
      .onConflictDoNothing();
  return plants;
}

/** Remembers what each storefront shows, until its garden or the day changes. */
export function shownGardens({ db, clock }: Services) {
  const kept = new Map<string, { version: string; plants: ShownPlant[] }>();

  return async (ownerId: string): Promise<ShownPlant[]> => {
    const today = utcDayOf(clock.now());
    const [garden] = await db
      .select()
      .from(gardens)
      .where(eq(gardens.ownerId, ownerId));
    const version = `${today} ${garden?.seq}`;
    const known = kept.get(ownerId);
    const plants =
      known?.version === version
        ? known.plants
        : await db.transaction(tx => showGarden(tx, ownerId, today));

    // A map keeps its order, so the first key is the one longest unused.
    kept.delete(ownerId);
    kept.set(ownerId, { version, plants });
    const [oldest] = kept.keys();
    if (oldest && kept.size > GARDENS_KEPT) kept.delete(oldest);
    return plants;
  };
}
