import { utcDayOf } from '@dahlia/domain/common/days';
import { Refusal } from '@dahlia/domain/common/refusal';
import { inOwnOrder } from '@dahlia/domain/garden/ownOrder';
import { activePlants } from '@dahlia/domain/garden/plantSummaries';
import {
  sellerSchema,
  type ShownPlant,
  shownPlantSchema,
} from '@dahlia/domain/market/listing';
import { and, eq, not } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { users } from '../accounts/tables';
import { amongIds } from '../db/amongIds';
import type { Api } from '../platform/feature';
import type { Services } from '../platform/services';
import { loadGarden } from '../sync/queries';
import { notBlocked } from './blocks';
import { byIdSchema } from './paging';
import { sellersOf } from './readListings';
import { storefrontPictures } from './tables';

const noStorefront = () =>
  new Refusal('not_found', 'This storefront is not available.');

/** Gives names and pictures only, and opens just those pictures to others. */
async function showGarden(
  { db, clock }: Services,
  ownerId: string
): Promise<ShownPlant[]> {
  const garden = await loadGarden(db, ownerId, [
    'plant',
    'seedling',
    'photo',
    'seasonRecord',
    'digRecord',
  ]);
  const plants = inOwnOrder(activePlants(garden, utcDayOf(clock.now()))).map(
    ({ name, traits, picture }) => ({
      name,
      traits,
      mediaId: picture?.fields.mediaId ?? null,
    })
  );
  const shown = plants.flatMap(({ mediaId }) => mediaId ?? []);
  await db
    .delete(storefrontPictures)
    .where(
      and(
        eq(storefrontPictures.ownerId, ownerId),
        not(amongIds(storefrontPictures.mediaId, shown))
      )
    );
  if (shown.length > 0)
    await db
      .insert(storefrontPictures)
      .values(shown.map(mediaId => ({ mediaId, ownerId })))
      .onConflictDoNothing();
  return plants;
}

export function storefrontRoutes(api: Api, services: Services): void {
  async function ownerFor(request: FastifyRequest<{ Params: { id: string } }>) {
    const [owner] = await services.db
      .select()
      .from(users)
      .where(
        and(
          eq(users.id, request.params.id),
          notBlocked(request.caller?.user.id, users.id)
        )
      );
    if (!owner) throw noStorefront();
    return owner;
  }

  api.get(
    '/storefronts/:id',
    {
      config: { access: 'optional' },
      schema: {
        summary: 'A seller, with their rating',
        params: byIdSchema,
        response: { 200: sellerSchema.extend({ showsGarden: z.boolean() }) },
      },
    },
    async request => {
      const { id, showsGarden } = await ownerFor(request);
      const seller = (await sellersOf(services, [id])).get(id);
      if (!seller) throw noStorefront();
      return { ...seller, showsGarden };
    }
  );

  api.get(
    '/storefronts/:id/garden',
    {
      config: {
        access: 'optional',
        rateLimit: { max: 30, timeWindow: '1 minute' },
      },
      schema: {
        summary: "A seller's plants, if they chose to show them",
        params: byIdSchema,
        response: { 200: z.object({ items: z.array(shownPlantSchema) }) },
      },
    },
    async request => {
      const { id, showsGarden } = await ownerFor(request);
      return { items: showsGarden ? await showGarden(services, id) : [] };
    }
  );
}
