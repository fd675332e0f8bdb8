import {
  inOwnOrder,
  movePlant,
  numberPlants,
} from '@dahlia/domain/garden/ownOrder';
import {
  activePlants,
  type PlantSummary,
} from '@dahlia/domain/garden/plantSummaries';
import { t } from 'i18next';
import { saveWithUndo } from '../garden/saveEdit';
import { momentOf } from './moment';
import { choosePlantSort } from './plantSort';

/** Moves a plant to an index, and has the Garden tab show that order. */
export async function saveMove(plantId: string, to: number): Promise<void> {
  const saved = await saveWithUndo(garden => {
    const ordered = inOwnOrder(activePlants(garden, momentOf().today));
    const name = ordered.find(({ id }) => id === plantId)?.name;
    return {
      label: t('garden.order.moved', { name, place: to + 1 }),
      changes: movePlant(ordered, plantId, to),
    };
  });
  if (saved?.revisions.length) choosePlantSort('own');
}

export const orderByName = (plants: readonly PlantSummary[]) =>
  saveWithUndo({
    label: t('garden.order.sorted'),
    changes: numberPlants(plants),
  });
