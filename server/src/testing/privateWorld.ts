import { randomUUID } from 'node:crypto';
import type { Order } from '@dahlia/domain/market/order';
import { add } from '@dahlia/domain/sync/edit';
import { sql } from 'drizzle-orm';
import { varietyPhotos } from '../contributions/tables';
import { onlyRow } from '../db/database';
import type { TestApi } from './testApi';
import { saveChanges } from './testEdits';
import { ADDRESS, bodyOf, buy, list } from './testMarket';
import { uploadPicture } from './testPictures';

/** Stands in every private text of the world. */
export const HUSH = 'Hush';

/** A seller and a buyer, with one of each thing that is theirs alone. */
export async function privateWorld(api: TestApi) {
  const owner = await api.joinGardenPlus(await api.signIn());
  const buyer = await api.signIn();
  const moderator = await api.makeModerator(await api.signIn());
  const varietyId = await api.addVariety('Cornel');
  const mediaId = await uploadPicture(owner);
  const plantId = randomUUID();
  const yieldCount = 900;

  await saveChanges(
    owner,
    add('plant', plantId, { varietyId, label: HUSH, notes: HUSH }),
    add('photo', randomUUID(), {
      plantId,
      mediaId,
      takenAt: '2025-09-01T12:00:00Z',
    }),
    add('digRecord', randomUUID(), {
      plantId,
      year: 2026,
      dugOn: '2026-10-01',
      yieldCount,
      location: HUSH,
    })
  );
  const draft = await list(owner, {
    name: HUSH,
    status: 'draft',
    photoIds: [mediaId],
  });
  const listing = await list(owner, { varietyId, plantId, quantity: 99 });
  await bodyOf(owner.post(`/varieties/${varietyId}/photos`, { mediaId }));
  await bodyOf(owner.post('/variety-suggestions', { name: HUSH }));
  await bodyOf(moderator.patch('/me', { displayName: HUSH }));
  await owner.put(`/blocks/${moderator.user.id}`);
  const pendingPhoto = await api.db.select().from(varietyPhotos).then(onlyRow);

  /** A paid order, taken on through these steps. */
  async function orderAfter(...steps: string[]): Promise<Order> {
    let order = await buy(api.services, buyer, listing);
    for (const step of steps)
      order = await bodyOf(
        (step === 'ship' ? owner : buyer).post(`/orders/${order.id}/${step}`, {
          stars: 5,
        })
      );
    return order;
  }
  await orderAfter('ship', 'receive', 'review');

  return {
    ...{ owner, buyer, moderator, varietyId, plantId, mediaId },
    ...{ draft, listing, pendingPhoto, orderAfter },
    /** What no reply to an outsider may hold. */
    secrets: [
      ...[HUSH, ADDRESS.line1, ADDRESS.postalCode],
      ...[owner, buyer].flatMap(({ user, token }) => [user.email, token]),
      ...[plantId, mediaId, pendingPhoto.mediaId, draft.id],
    ],
  };
}

/** Every row of every table, as text. */
export async function everyRow({ db, services }: TestApi): Promise<string[]> {
  await services.mail.deliver();
  const tables = await db
    .select({ name: sql<string>`tablename` })
    .from(sql`pg_tables`)
    .where(sql`schemaname = 'public'`);
  const selects = tables.map(
    ({ name }) => `select '${name} ' || t::text as line from "${name}" t`
  );
  const rows = await db
    .select({ line: sql<string>`line` })
    .from(sql.raw(`(${selects.join(' union all ')}) every_row`));
  return rows.map(({ line }) => line);
}
