import { beforeEach, expect, it } from 'vitest';
import { TestGarden } from '../testing/testGarden';
import { markStatus } from './markStatus';
import { pictureOf, plantName, plantStatus } from './plantFacts';

let garden, plant;
beforeEach(() => {
  garden = new TestGarden();
  plant = garden.add('plant', { label: 'Cornel' });
});
const enter = (type, fields) =>
  garden.add(type, { plantId: plant.id, ...fields });
const status = () => plantStatus(garden, garden.latest(plant), '2026-12-01');

it('follows the latest entry, and neither a plan nor an old season', () => {
  enter('digRecord', { dugOn: '2026-11-01' });
  enter('seasonRecord', { plantedOn: '2027-05-01' });
  enter('seasonRecord', { plantedOn: '2026-05-01' });
  expect(status()).toBe('stored');
  enter('digRecord', { dugOn: '2026-11-02', someInGround: true });
  expect(status()).toBe('growing');
});

it('stays gone until it is planted again', () => {
  garden.edit(markStatus(plant, 'gone', '2025-12-01', '2025-12-01T10:00:00Z'));
  enter('seasonRecord', { plantedOn: '2025-05-01' });
  expect(status()).toBe('gone');
  enter('seasonRecord', { plantedOn: '2026-05-01' });
  expect(status()).toBe('growing');
});

it('shares its name and its newest photo with its seedling', () => {
  const cross = garden.add('cross', {
    seedSource: 'Mix',
    openPollinated: true,
  });
  const seedling = garden.add('seedling', {
    crossId: cross.id,
    code: '26-014',
  });
  plant = garden.add('plant', { seedlingId: seedling.id });
  const newest = enter('photo', { takenAt: '2026-09-01T10:00:00Z' });
  garden.add('photo', {
    seedlingId: seedling.id,
    takenAt: '2025-09-01T10:00:00Z',
  });

  expect(plantName(garden, plant)).toBe('26-014');
  expect(pictureOf(garden, plant)).toBe(newest);
  expect(pictureOf(garden, seedling)).toBe(newest);
});
