import { stockOf } from '@dahlia/domain/stock/stock';
import { expect, it, onTestFinished } from 'vitest';
import { loadGarden } from '../sync/queries';
import { startTestApi } from '../testing/testApi';
import { plantSample } from './plantSample';
import { GARDEN_SIZES } from './sampleGarden';

it.each(['2026-03-01', '2026-05-24', '2026-08-20', '2026-12-01'])(
  'on %s is a garden that the rules accept and whose books add up',
  async today => {
    const api = await startTestApi();
    onTestFinished(() => api.close());
    api.clock.set(`${today}T12:00:00Z`);
    const { user } = await api.joinGardenPlus(await api.signIn());
    const size = GARDEN_SIZES.ordinary;
    await plantSample(api.services, user.id, {
      size,
      seed: 3,
      today,
      mediaIds: [],
    });

    const garden = await loadGarden(api.db, user.id);
    expect([garden.count('plant'), garden.count('seedling')]).toEqual([80, 20]);
    const history = garden
      .all('plant')
      .flatMap(({ id }) => stockOf(garden, id, today).history);
    expect(history.length).toBeGreaterThan(200);
    expect(
      history.filter(line => line.short || line.kind === 'dropped')
    ).toEqual([]);
  }
);
