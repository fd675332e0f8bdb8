import type { Day } from '@dahlia/domain/common/days';
import {
  bringBack,
  changeStatus,
  removePlant,
} from '@dahlia/domain/garden/changeStatus';
import type { PlantSummary } from '@dahlia/domain/garden/plantSummaries';
import { matchVerdict } from '@dahlia/domain/garden/seedlingPlants';
import type { PlantStatus } from '@dahlia/domain/records/catalogue';
import type { Plant } from '@dahlia/domain/records/record';
import { find, type Garden } from '@dahlia/domain/records/view';
import { t } from 'i18next';
import { askAboutStock } from '../askAboutStock';
import { saveWithUndo, type EditToSave } from '../garden/saveEdit';
import { momentOf } from './moment';

type Plants = readonly PlantSummary[];
type Outcome = Exclude<PlantStatus, 'gone'> | 'removed';

/** One plant is named in a message, and several are counted. */
export const naming = (plants: Plants) => ({
  count: plants.length,
  name: plants[0]?.name,
});

/** The plants as they stand when the edit is built. */
const latest = (garden: Garden, plants: Plants): Plant[] =>
  plants.flatMap(({ id }) => find(garden, 'plant', id) ?? []);

/**
 * The edit that marks or removes plants, after asking what became of any stock
 * that ends with them. Null means canceled.
 */
export async function statusEdit(
  plants: Plants,
  to: Outcome,
  on?: Day
): Promise<EditToSave | null> {
  const staysOn = to === 'growing' || to === 'stored';
  const ids = plants.map(({ id }) => id);
  const stock = staysOn ? [] : await askAboutStock(ids, on);
  if (!stock) return null;
  return garden => {
    const moment = momentOf(on);
    const changes = latest(garden, plants).flatMap(plant =>
      to === 'removed'
        ? removePlant(garden, plant, moment)
        : [
            changeStatus(garden, plant, to, moment),
            ...matchVerdict(garden, plant, to === 'culled', moment),
          ]
    );
    return {
      label: t(`garden.marked.${to}`, naming(plants)),
      changes: [...stock, ...changes],
    };
  };
}

/** Marks or removes plants from today, with Undo. Tells whether it did. */
export async function setStatus(plants: Plants, to: Outcome): Promise<boolean> {
  const edit = await statusEdit(plants, to);
  return !!edit && !!(await saveWithUndo(edit));
}

export const bringPlantsBack = (plants: Plants) =>
  saveWithUndo(garden => ({
    label: t('garden.broughtBack', naming(plants)),
    changes: latest(garden, plants).flatMap(plant => [
      bringBack(garden, plant, momentOf()),
      ...matchVerdict(garden, plant, false, momentOf()),
    ]),
  }));
