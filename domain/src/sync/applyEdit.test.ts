import { beforeEach, describe, expect, it } from 'vitest';
import { linkedTo } from '../records/view';
import { TestGarden } from '../testing/testGarden';
import { add, remove, update } from './edit';
import { undoOf } from './undo';

let garden, plant;
beforeEach(() => {
  garden = new TestGarden();
  plant = garden.add('plant', { label: 'Cornel' });
});
const season = (fields = {}) =>
  garden.add('seasonRecord', { plantId: plant.id, year: 2026, ...fields });
const undo = revisions => garden.edit(...undoOf(garden, revisions));

describe('an edit', () => {
  it('gives left-out fields their defaults, some from its own dates', () => {
    const dig = garden.add('digRecord', {
      plantId: plant.id,
      dugOn: '2026-01-09',
    });
    expect(dig.fields).toMatchObject({ year: 2025, yieldCount: null });
    expect(season().fields).toMatchObject({ fromStore: true, plantedOn: null });
  });

  it('changes no field but those it names', () => {
    const planting = season({ firstBloomOn: '2026-07-20' });
    garden.edit(update(planting, { notes: 'Tall' }));
    expect(garden.latest(planting).fields).toEqual({
      ...planting.fields,
      notes: 'Tall',
    });
  });

  it('is applied whole or not at all', () => {
    expect(() =>
      garden.edit(
        update(plant, { label: 'Renamed' }),
        add('seasonRecord', garden.newId(), { plantId: garden.newId() })
      )
    ).toThrow('could not be found');
    expect(garden.latest(plant)).toBe(plant);
  });

  it.each([
    [{ notes: 'x'.repeat(2001) }, 'notes', 'at most 2000'],
    [{ notes: 'a\0b' }, 'notes', 'cannot be saved'],
    [{ startCount: 2.5 }, 'startCount', 'whole number'],
    [{ startCount: 100_001 }, 'startCount', 'at most 100,000'],
    [{ plantedOn: '2026-02-30' }, 'plantedOn', 'real date'],
    [{ toString: 1 }, 'toString', 'no field'],
  ])('refuses %j at the field', (fields, field, words) => {
    expect(() => season(fields)).toThrow(
      expect.objectContaining({
        field,
        message: expect.stringContaining(words),
      })
    );
  });

  it('refuses an id that a record of another type has', () => {
    expect(() => garden.edit(add('photo', plant.id, {}))).toThrow("a plant's");
  });
});

describe('work is never orphaned', () => {
  it('refuses to delete what something refers to, unless that goes too', () => {
    const planting = season();
    expect(() => garden.edit(remove(plant))).toThrow('has a history');
    garden.edit(remove(plant), remove(planting));
    expect(garden.count('plant')).toBe(0);
  });

  it('restores a chain of deleted records when something is added', () => {
    const cross = garden.add('cross', {
      seedParentId: plant.id,
      openPollinated: true,
    });
    garden.edit(remove(cross), remove(plant));
    garden.add('seedling', { crossId: cross.id, code: '26-1' });
    expect([garden.count('cross'), garden.count('plant')]).toEqual([1, 1]);
  });

  it('moves history to the survivor of a merge, late edits included', () => {
    const survivor = garden.add('plant', { label: 'Cornel too' });
    season();
    garden.edit(update(plant, { mergedInto: survivor.id }));
    season({ year: 2025 });
    garden.edit(update(plant, { notes: 'From the swap' }));

    expect(garden.all('plant').map(each => each.id)).toEqual([survivor.id]);
    expect(linkedTo(garden, survivor.id, 'seasonRecord')).toHaveLength(2);
    expect(garden.latest(survivor).fields.notes).toBe('From the swap');
  });

  it('refuses a merge back into the plant that was merged away', () => {
    const other = garden.add('plant', { label: 'Other' });
    season();
    garden.edit(update(plant, { mergedInto: other.id }));
    expect(() => garden.edit(update(other, { mergedInto: plant.id }))).toThrow(
      'one already'
    );
  });
});

describe('undo', () => {
  it('reverts only the fields that are unchanged since', () => {
    const planting = season({ source: 'Swap' });
    const edited = garden.edit(update(planting, { source: 'Own', notes: 'A' }));
    garden.edit(update(garden.latest(planting), { notes: 'B' }));
    undo(edited);
    expect(garden.latest(planting).fields).toMatchObject({
      source: 'Swap',
      notes: 'B',
    });
  });

  it('keeps a new record that has gained children, and its parents', () => {
    const [kept, spare, cross] = [1, 2, 3].map(garden.newId);
    const added = garden.edit(
      add('plant', kept, { label: 'Kept' }),
      add('plant', spare, { label: 'Spare' }),
      add('cross', cross, { seedParentId: kept, openPollinated: true })
    );
    garden.add('seedling', { crossId: cross, code: '26-1' });
    undo(added);
    expect([kept, spare, cross].map(id => garden.lookUp(id).deleted)).toEqual([
      false,
      true,
      false,
    ]);
  });

  it('brings back what was deleted', () => {
    const planting = season({ notes: 'Kept' });
    undo(garden.edit(remove(planting)));
    expect(garden.latest(planting)).toEqual(planting);
  });

  it('parts two merged plants again', () => {
    const survivor = garden.add('plant', { label: 'Other' });
    const planting = season();
    undo(garden.edit(update(plant, { mergedInto: survivor.id })));
    expect(garden.latest(plant)).toEqual(plant);
    expect(garden.latest(planting)).toEqual(planting);
  });

  it('lets a derived id be added again, as one record', () => {
    const start = add('seasonRecord', garden.newId(), { plantId: plant.id });
    undo(garden.edit(start));
    garden.edit(start);
    garden.edit(start);
    expect(garden.count('seasonRecord')).toBe(1);
  });
});
