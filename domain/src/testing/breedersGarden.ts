import type { Moment } from '../garden/changeStatus';
import type { Cross } from '../records/record';
import { TestGarden } from './testGarden';

type Own = { type: 'plant' | 'seedling'; id: string };

/** A test garden with short ways to breed in it. */
export class BreedersGarden extends TestGarden {
  get moment(): Moment {
    const { today } = this.context;
    return { on: today, today, now: `${today}T12:00:00Z`, newId: this.newId };
  }

  plant = (label: string) => this.add('plant', { label });

  /** Open pollinated unless a pollen parent is given. */
  cross = (seed: Own, pollen?: Own) =>
    this.add('cross', {
      year: 2025,
      seedParentId: seed.id,
      seedParentKind: seed.type,
      pollenParentId: pollen?.id,
      pollenParentKind: pollen?.type,
      openPollinated: !pollen,
    });

  seedling = (cross: Cross, code: string, year = 2026) =>
    this.add('seedling', { crossId: cross.id, code, year });
}
