import { beforeEach, describe, expect, it } from 'vitest';
import { isMembersEdit } from '../accounts/membership';
import { remove, update } from '../sync/edit';
import { TestGarden } from '../testing/testGarden';

let garden, plant, cross;
beforeEach(() => {
  garden = new TestGarden();
  plant = garden.add('plant', { label: 'Cornel' });
  cross = garden.add('cross', { seedParentId: plant.id, openPollinated: true });
});
const at = field => expect.objectContaining({ field });
const withCode = code => expect.objectContaining({ code });
const seedling = () => garden.add('seedling', { crossId: cross.id, code: 'S' });

it.each([
  [
    'seasonRecord',
    { plantedOn: '2026-05-10', firstBloomOn: '2026-05-09' },
    'firstBloomOn',
  ],
  ['seasonRecord', { firstBloomOn: '2026-12-02' }, 'firstBloomOn'],
  ['seasonRecord', { year: 2026, plantedOn: '2006-05-10' }, 'plantedOn'],
  ['digRecord', { dugOn: '2026-12-02' }, 'dugOn'],
  ['digRecord', { dugOn: '2025-11-01', year: 2026 }, 'dugOn'],
  ['stockMove', { on: '2026-12-02', kind: 'lost', count: 1 }, 'on'],
  [
    'stockMove',
    { on: '2026-12-01', kind: 'moved', count: 1, location: 'A' },
    'toLocation',
  ],
  ['stockMove', { on: '2026-12-01', kind: 'divided', count: 1 }, 'tubers'],
  ['cuttingRound', { taken: 3, rooted: 4 }, 'rooted'],
  ['cuttingRound', { taken: 3, rooted: 2, planted: 3 }, 'planted'],
])('refuses a %s with %j', (type, fields, field) => {
  expect(() => garden.add(type, { plantId: plant.id, ...fields })).toThrow(
    at(field)
  );
});

it('needs a dig before a plant is marked as stored', () => {
  const store = update(plant, { status: 'stored' });
  expect(() => garden.edit(store)).toThrow(at('status'));
  garden.add('digRecord', { plantId: plant.id, dugOn: '2026-11-01' });
  garden.edit(store);
  expect(garden.latest(plant).fields.status).toBe('stored');
});

it('lets nobody but the Market write a claim', () => {
  const claim = { plantId: plant.id, count: 2 };
  expect(() => garden.add('stockClaim', claim)).toThrow('Only the Market');
});

describe('crosses', () => {
  it('need a pollen parent unless open pollinated', () => {
    expect(() => garden.add('cross', { seedParentId: plant.id })).toThrow(
      at('pollenParentId')
    );
  });

  it('cannot make a seedling its own ancestor', () => {
    const second = garden.add('cross', {
      seedParentId: seedling().id,
      seedParentKind: 'seedling',
      pollenParentId: plant.id,
    });
    const grandchild = garden.add('seedling', {
      crossId: second.id,
      code: '2',
    });
    const grownOn = garden.add('plant', { seedlingId: grandchild.id });
    expect(() =>
      garden.edit(update(cross, { seedParentId: grownOn.id }))
    ).toThrow('own ancestor');
  });

  it('stay while they have seedlings', () => {
    seedling();
    expect(() => garden.edit(remove(cross))).toThrow('has seedlings');
  });
});

describe('a free account', () => {
  it('can note the day of a dig, but no count', () => {
    garden.context.isMember = false;
    const dig = garden.add('digRecord', {
      plantId: plant.id,
      dugOn: '2026-11-01',
    });
    expect(() => garden.edit(update(dig, { yieldCount: 0 }))).toThrow(
      withCode('membership_needed')
    );
  });

  it('keeps and edits what it had as a member, but adds nothing over 20', () => {
    const [first] = Array.from({ length: 21 }, seedling);
    garden.context.isMember = false;
    garden.edit(update(first, { notes: 'Still mine' }));
    expect(seedling).toThrow(withCode('free_limit'));
    expect(garden.count('seedling')).toBe(21);
  });

  it('cannot write a count to a deleted dig and then bring it back', () => {
    garden.context.isMember = false;
    const dig = garden.add('digRecord', {
      plantId: plant.id,
      dugOn: '2026-11-01',
    });
    garden.edit(remove(dig));
    expect(() => garden.edit(update(dig, { yieldCount: 5 }))).toThrow(
      withCode('membership_needed')
    );
  });

  it('can merge plants that have counts from its time as a member', () => {
    const dig = garden.add('digRecord', {
      plantId: plant.id,
      dugOn: '2026-11-01',
      yieldCount: 5,
    });
    garden.context.isMember = false;
    const other = garden.add('plant', { label: 'Other' });
    garden.edit(update(plant, { mergedInto: other.id }));
    expect(garden.latest(dig).fields.plantId).toBe(other.id);
  });
});

it.each([
  ['2026-05-31', '2026-06-30', true],
  ['2026-05-31', '2026-07-02', false],
  ['2026-06-02', '2026-06-03', false],
])(
  'after a lapse on 1 June, an edit of %s sent on %s counts: %s',
  (made, sent, counts) => {
    expect(isMembersEdit('2026-06-01T00:00:00Z', made, Date.parse(sent))).toBe(
      counts
    );
  }
);
