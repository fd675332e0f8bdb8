import { describe, expect, it } from 'vitest';
import { dig, digClumps, move, stockOn } from './testing/entries';

const DUG = '2025-11-01';
const DAY = '2026-04-01';
const seasonOf = (...entries) => stockOn(DAY, ...entries).seasons[0];
const onePlant = count => dig(DUG, count, { plantsDug: 1 });

describe("a season's yield", () => {
  it('averages over zero, and not over what was not counted', () => {
    expect(seasonOf(onePlant(0), onePlant(null), onePlant(8))).toEqual({
      year: 2025,
      tubers: 8,
      basis: { tubers: 8, plants: 2 },
      perPlant: 4,
      uncountedPlants: 1,
    });
  });

  it('keeps zero and not counted apart', () => {
    expect(seasonOf(onePlant(0))).toMatchObject({ tubers: 0, perPlant: 0 });
    expect(seasonOf(onePlant(null))).toMatchObject({
      tubers: null,
      perPlant: null,
    });
  });

  it('leaves a count with no number of plants out of the average', () => {
    expect(seasonOf(onePlant(5), dig(DUG, 30))).toMatchObject({
      tubers: 35,
      perPlant: 5,
    });
  });

  it.each([
    [0, { tubers: 0, perPlant: 0, uncountedPlants: 1 }],
    [null, { tubers: null, perPlant: null, uncountedPlants: 3 }],
  ])('reads two of three clumps divided into %s', (tubers, expected) => {
    expect(
      seasonOf(digClumps(DUG, 3), move(DAY, 'divided', 2, { tubers }))
    ).toMatchObject(expected);
  });

  it('lists seasons oldest first, whenever they were dug', () => {
    const { seasons } = stockOn(DAY, onePlant(1), dig(DAY, 2, { year: 2023 }));
    expect(seasons.map(season => season.year)).toEqual([2023, 2025]);
  });
});

describe('a dig with no count', () => {
  it('stores clumps only if they were stored whole', () => {
    expect(
      stockOn(DAY, dig(DUG, null, { form: 'divided', plantsDug: 3 })).lots
    ).toEqual([]);
  });

  it('stores one whole clump if it does not say how many', () => {
    expect(stockOn(DAY, digClumps(DUG, null)).clumps).toBe(1);
  });
});
