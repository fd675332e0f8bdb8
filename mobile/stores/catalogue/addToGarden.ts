import { plantsLike, separateLabel } from '@dahlia/domain/garden/addPlant';
import { bringBack } from '@dahlia/domain/garden/changeStatus';
import { matchVerdict } from '@dahlia/domain/garden/seedlingPlants';
import type { Variety } from '@dahlia/domain/library/variety';
import { add, update } from '@dahlia/domain/sync/edit';
import { t } from 'i18next';
import { newId } from '@/services/ids';
import { requireAccount } from '../access';
import { currentGarden } from '../garden/gardenState';
import { saveWithUndo } from '../garden/saveEdit';
import { askChoice } from '../questions';
import { momentOf } from './moment';

/** A plant that is there already, or else the label that a new one takes. */
type Answer = { plantId: string } | { label: string };

/**
 * Asks what is meant if the garden has this dahlia already, and brings back a
 * gone one if that is the answer. Null means canceled.
 */
export async function askIfThere(
  name: string,
  variety?: Variety
): Promise<Answer | null> {
  const moment = momentOf();
  const [same] = plantsLike(currentGarden(), moment.today, variety ?? { name });
  if (!same) return { label: variety ? '' : name };

  const state = same.isActive ? 'there' : 'gone';
  const answer = await askChoice({
    icon: 'flower-outline',
    title: t(`garden.already.${state}.title`, { name: same.name }),
    message: t(`garden.already.${state}.message`),
    options: [
      { value: 'same', label: t(`garden.already.${state}.same`) },
      { value: 'separate', label: t('garden.already.separate') },
    ],
  });
  if (answer === null) return null;
  if (answer === 'separate') {
    return { label: separateLabel(currentGarden(), moment.today, name) };
  }

  // A name of the grower's own turns out to be this variety.
  const link = variety && !same.plant.fields.varietyId;
  const saved = await saveWithUndo(garden => ({
    label: t(same.isActive ? 'garden.linked' : 'garden.broughtBack', {
      name: same.name,
      count: 1,
    }),
    changes: [
      ...(same.isActive
        ? []
        : [
            bringBack(garden, same.plant, moment),
            ...matchVerdict(garden, same.plant, false, moment),
          ]),
      ...(link ? [update(same.plant, { varietyId: variety.id })] : []),
    ],
    varieties: variety && [variety],
  }));
  return saved && { plantId: same.id };
}

/** Gives the id of the plant to open, or null if nothing came of it. */
export async function addVarietyToGarden(
  variety: Variety
): Promise<string | null> {
  const { name } = variety;
  if (!(await requireAccount(t('garden.signInToAdd', { name })))) return null;
  const answer = await askIfThere(name, variety);
  if (!answer || 'plantId' in answer) return answer?.plantId ?? null;

  const id = newId();
  const saved = await saveWithUndo({
    label: t('garden.added', { name: answer.label || name }),
    changes: [add('plant', id, { varietyId: variety.id, ...answer })],
    varieties: [variety],
  });
  return saved && id;
}
