import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { derivedId } from '../common/ids';
import { update } from '../sync/edit';
import { undoOf } from '../sync/undo';
import { TestGarden } from '../testing/testGarden';
import { bloomShare } from './flowers';
import { distance, isInside, nearestInside, outlineFault } from './geometry';
import { insertCorner } from './outlining';
import { deleteBed, dropFlower, placeFlower } from './placing';

const shape = (text: string) =>
  text.split(' ').map(pair => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return { x, y };
  });
const SQUARE = shape('0,0 4,0 4,4 0,4');
const HORSESHOE = shape('0,0 1,0 1,3 3,3 3,0 4,0 4,4 0,4');
const varietyId = derivedId('variety');

const meters = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(cm => cm / 100);
const spots = fc.record({ x: meters(-12, 12), y: meters(-12, 12) });
/** Corners in order around the origin: often concave, and never crossing. */
const stars = fc
  .array(meters(1, 9), { minLength: 3, maxLength: 14 })
  .map(radii =>
    radii.map((radius, i) => ({
      x: radius * Math.cos((2 * Math.PI * i) / radii.length),
      y: radius * Math.sin((2 * Math.PI * i) / radii.length),
    }))
  );

function gardenWithFlower(points = SQUARE, spot = { x: 3, y: 3 }) {
  const garden = new TestGarden();
  const bed = garden.add('bed', { name: 'Front', points });
  const fields = { bedId: bed.id, varietyId, ...spot };
  return { garden, bed, flower: garden.add('placement', fields) };
}

describe('outlines', () => {
  it.each([
    ['0,0 1,1', /3 points/],
    ['0,0 0,0 1,1', /3 points/],
    ['0,0 0.1,0.1 0.3,0.3', /no area/],
    ['0,0 2,2 2,0 0,2', /cross itself/],
    ['0,0 4,0 4,4 2,0 0,4', /cross itself/],
    ['0,0 4,0 2,0 2,2', /cross itself/],
  ])('refuses %s', (text, words) => {
    expect(() => gardenWithFlower(shape(text))).toThrow(words);
  });

  it('accepts a straight corner, a closing corner and any star', () => {
    expect(outlineFault(shape('0,0 2,0 4,0 4,4 0,0'))).toBeUndefined();
    fc.assert(
      fc.property(stars, star => !outlineFault(star)),
      { seed: 1 }
    );
  });

  it('adds a corner to the nearest side', () => {
    expect(insertCorner(SQUARE, { x: 5, y: 2 })).toEqual(
      shape('0,0 4,0 5,2 4,4 0,4')
    );
  });
});

describe('snapping', () => {
  it('takes the nearest arm of a concave bed', () => {
    const { flower } = gardenWithFlower(HORSESHOE, { x: 2.4, y: 1.5 });
    expect(flower.fields).toMatchObject({ x: 3, y: 1.5 });
  });

  it('gives an inside point, and no inside point is nearer', () => {
    fc.assert(
      fc.property(stars, spots, fc.array(spots), (star, spot, others) => {
        const snapped = nearestInside(star, spot);
        expect(nearestInside(star, snapped)).toBe(snapped);
        expect(isInside(star, { x: 0, y: 0 })).toBe(true);
        expect(Math.hypot(snapped.x, snapped.y)).toBeLessThan(9.001);
        for (const other of [...star, ...others]) {
          if (!isInside(star, other)) continue;
          expect(distance(spot, snapped)).toBeLessThan(
            distance(spot, other) + 1e-5
          );
        }
      }),
      { seed: 1 }
    );
  });

  it('leaves no flower outside a reshaped bed, and undo puts it back', () => {
    fc.assert(
      fc.property(stars, stars, spots, (first, points, spot) => {
        const { garden, bed, flower } = gardenWithFlower(first, spot);
        const revisions = garden.edit(update(bed, { points }));
        expect(isInside(points, garden.latest(flower).fields)).toBe(true);
        garden.edit(...undoOf(garden, revisions));
        expect(garden.latest(flower)).toEqual(flower);
      }),
      { seed: 1 }
    );
  });

  it('drops a flower into the nearest bed', () => {
    const { garden, flower } = gardenWithFlower();
    const points = shape('6,0 8,0 8,2 6,2');
    const { id } = garden.add('bed', { name: 'Back', points });
    garden.edit(dropFlower(flower, garden.all('bed'), { x: 5.5, y: 1 }));
    expect(garden.latest(flower).fields).toMatchObject({ bedId: id, x: 6 });
  });
});

it('gives each new flower a spot of its own', () => {
  const { garden, bed } = gardenWithFlower(HORSESHOE);
  for (let i = 0; i < 12; i++) {
    garden.edit(placeFlower(garden, garden.newId(), bed, { varietyId }));
  }
  const taken = garden.all('placement').map(({ fields: f }) => `${f.x} ${f.y}`);
  expect(new Set(taken).size).toBe(13);
});

it('deletes a bed with its flowers, and undo brings both back', () => {
  const { garden, bed, flower } = gardenWithFlower();
  const revisions = garden.edit(...deleteBed(garden, bed));
  expect(garden.count('placement')).toBe(0);
  garden.edit(...undoOf(garden, revisions));
  expect(garden.all('placement')).toEqual([flower]);
});

it('follows a plant that is relinked or merged', () => {
  const { garden, bed } = gardenWithFlower();
  const plant = garden.add('plant', { label: 'From Ann' });
  const fields = { bedId: bed.id, plantId: plant.id, x: 1, y: 1 };
  const flower = garden.add('placement', fields);
  garden.edit(update(plant, { varietyId }));
  expect(garden.latest(flower).fields.varietyId).toBe(varietyId);
  const other = garden.add('plant', { label: 'Unknown red' });
  garden.edit(update(plant, { mergedInto: other.id }));
  expect(garden.latest(flower).fields.varietyId).toBeNull();
});

it('counts growing plants that bloomed this year in the bloom share', () => {
  const today = '2026-09-01';
  expect(bloomShare(new TestGarden(), today)).toBeNull();
  const { garden, bed } = gardenWithFlower();
  expect(bloomShare(garden, today)).toBe(0);
  const place = (firstBloomOn: string, fields = {}) => {
    const { id } = garden.add('plant', { label: 'A', ...fields });
    const year = Number(firstBloomOn.slice(0, 4));
    garden.add('seasonRecord', { plantId: id, year, firstBloomOn });
    garden.add('placement', { bedId: bed.id, plantId: id, x: 1, y: 1 });
    return id;
  };
  place('2026-08-01', { varietyId });
  expect(bloomShare(garden, today)).toBe(100);
  place('2025-08-01', { varietyId });
  expect(bloomShare(garden, today)).toBe(50);
  const plantId = place('2026-08-01');
  expect(bloomShare(garden, today)).toBe(67);
  garden.add('digRecord', { plantId, year: 2026, dugOn: '2026-08-30' });
  expect(bloomShare(garden, today)).toBe(33);
});
