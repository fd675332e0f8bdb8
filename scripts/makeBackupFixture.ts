// Makes the backup that every later version must open, from made-up data.
// Delete this script at the first release: from then on the file never changes.
import { rmSync } from 'node:fs';
import { derivedId } from '@dahlia/domain/common/ids';
import { add } from '@dahlia/domain/sync/edit';
import { backUp } from '@dahlia/server/backup/backUp';
import { startTestApi } from '@dahlia/server/testing/testApi';
import { saveChanges } from '@dahlia/server/testing/testEdits';
import {
  bodyOf,
  buy,
  list,
  setUpPayouts,
} from '@dahlia/server/testing/testMarket';
import { uploadPicture } from '@dahlia/server/testing/testPictures';

const FILE = 'server/src/backup/testing/first-release.tar';
const id = (name: string) => derivedId('fixture', name);

// A key that is a setting stays out of the file.
const api = await startTestApi({ env: { SIGNING_KEY: 'made up, '.repeat(4) } });
const varietyId = await api.addVariety('Example Ember', {
  form: 'ball',
  colors: ['red'],
});
const grower = await api.joinGardenPlus(await api.signIn('grower@example.com'));
const buyer = await api.signIn('buyer@example.com');
const mediaId = await uploadPicture(grower);
const [plantId, crossId, seedlingId, bedId] = [
  id('plant'),
  id('cross'),
  id('seedling'),
  id('bed'),
];
const points = [
  { x: 0, y: 0 },
  { x: 4, y: 0 },
  { x: 4, y: 2 },
  { x: 0, y: 2 },
];

await saveChanges(
  grower,
  add('plant', plantId, { varietyId, notes: 'Café “au” lait\n🌸' }),
  add('seasonRecord', id('season'), {
    plantId,
    year: 2026,
    source: 'Club sale',
    plantedOn: '2026-05-09',
    firstBloomOn: '2026-07-28',
    startCount: 2,
  }),
  add('photo', id('photo'), {
    plantId,
    mediaId,
    takenAt: '2026-08-01T17:00:00Z',
  }),
  add('cross', crossId, {
    year: 2025,
    seedParentId: plantId,
    seedParentKind: 'plant',
    openPollinated: true,
  }),
  add('sowing', id('sowing'), {
    crossId,
    sownOn: '2026-03-20',
    sown: 12,
    germinated: 9,
  }),
  add('seedling', seedlingId, { crossId, code: '26-001', verdict: 'keep' }),
  add('verdict', id('verdict'), {
    seedlingId,
    verdict: 'keep',
    on: '2026-09-02',
  }),
  add('digRecord', id('dig'), {
    plantId,
    year: 2026,
    dugOn: '2026-10-10',
    yieldCount: 14,
    form: 'divided',
    location: 'Cellar',
  }),
  add('stockMove', id('move'), {
    plantId,
    kind: 'lost',
    on: '2026-10-12',
    count: 1,
  }),
  add('cuttingRound', id('cuttings'), {
    plantId,
    year: 2026,
    round: 1,
    taken: 6,
    rooted: 5,
    planted: 4,
  }),
  add('bed', bedId, { name: 'South bed', points }),
  add('placement', id('placement'), { bedId, plantId, x: 1, y: 1 }),
  add('wishlistItem', derivedId('wishlistItem', varietyId), { varietyId })
);

await setUpPayouts(api.services, grower);
const listing = await list(grower, {
  varietyId,
  plantId,
  quantity: 6,
  shippingCents: 500,
});
const done = await buy(api.services, buyer, listing, 2);
await bodyOf(grower.post(`/orders/${done.id}/ship`));
await bodyOf(buyer.post(`/orders/${done.id}/receive`));
await bodyOf(
  buyer.post(`/orders/${done.id}/review`, { stars: 5, text: 'Firm tubers' })
);
api.clock.advance(60_000);
await buy(api.services, buyer, listing, 1);
await api.sweep();

rmSync(FILE, { force: true });
console.log(await backUp(api.services, FILE));
await api.close();
