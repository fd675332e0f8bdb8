import { randomUUID } from 'node:crypto';
import { utcDayOf } from '@dahlia/domain/common/days';
import type { VarietyPage } from '@dahlia/domain/library/query';
import type { Variety } from '@dahlia/domain/library/variety';
import type { NewFieldsOf, RecordType } from '@dahlia/domain/records/record';
import { add, type Change } from '@dahlia/domain/sync/edit';
import { GARDEN_SIZES } from '@dahlia/server/sample/sampleGarden';
import { plantSample } from '@dahlia/server/sample/plantSample';
import { loadGarden } from '@dahlia/server/sync/queries';
import { editOf } from '@dahlia/server/testing/testEdits';
import type { Account, TestServer } from './server';

/** Saves one edit through the API, as another phone would. */
export const saveChanges = (account: Account, ...changes: Change[]) =>
  account.post('/sync/edits', { edits: [editOf(changes)] });

/** Adds one record through the API, and gives its id. */
export async function addRecord<Type extends RecordType>(
  account: Account,
  type: Type,
  fields: NewFieldsOf<Type>
): Promise<string> {
  const id = randomUUID();
  await saveChanges(account, add(type, id, fields));
  return id;
}

/** What the server holds of an account's garden. */
export const gardenOnServer = (server: TestServer, account: Account) =>
  loadGarden(server.services.db, account.user.id);

export async function varietyNamed(
  server: TestServer,
  q: string
): Promise<Variety> {
  const [variety] = (await server.guest.get<VarietyPage>('/varieties', { q }))
    .items;
  if (!variety) throw new Error(`The Library has no ${q}.`);
  return variety;
}

/** A new member with a made-up garden. Benchmarks pass a fresh seed. */
export async function sampleGrower(
  server: TestServer,
  size: keyof typeof GARDEN_SIZES,
  seed = 1,
  mediaIdsFor: (account: Account) => Promise<string[]> = async () => []
): Promise<Account> {
  const account = await server.joinGardenPlus(await server.signIn());
  await plantSample(server.services, account.user.id, {
    size: GARDEN_SIZES[size],
    seed,
    today: utcDayOf(server.clock.now()),
    mediaIds: await mediaIdsFor(account),
  });
  return account;
}
