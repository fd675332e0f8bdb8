import { plantsLike, separateLabel } from '@dahlia/domain/garden/addPlant';
import { hasOwnDetails, linkPlant } from '@dahlia/domain/garden/editPlant';
import type { PlantSummary } from '@dahlia/domain/garden/plantSummaries';
import type { Variety } from '@dahlia/domain/library/variety';
import { t } from 'i18next';
import { currentGarden } from '../garden/gardenState';
import { saveWithUndo } from '../garden/saveEdit';
import { askChoice } from '../questions';
import { momentOf } from './moment';

/**
 * Links a plant to a variety. If the garden has that variety already and the
 * grower would rather merge, it gives the other plant and saves nothing.
 */
export async function linkToLibrary(
  { id, name, plant }: PlantSummary,
  variety: Variety
): Promise<PlantSummary | undefined> {
  const { today } = momentOf();
  const twin = plantsLike(currentGarden(), today, variety).find(
    other => other.id !== id && other.plant.fields.varietyId === variety.id
  );
  if (twin) {
    const answer = await askChoice({
      icon: 'git-merge-outline',
      title: t('garden.already.there.title', { name: twin.name }),
      message: t('garden.link.twin', { name }),
      options: [
        { value: 'merge', label: t('garden.link.merge') },
        { value: 'separate', label: t('garden.already.separate') },
      ],
    });
    if (answer !== 'separate') return answer ? twin : undefined;
  }

  const details = hasOwnDetails(plant, variety)
    ? await askChoice({
        icon: 'link-outline',
        title: t('garden.link.title', { name: variety.name }),
        message: t('garden.link.message'),
        options: [
          { value: 'library', label: t('garden.link.useLibrary') },
          { value: 'own', label: t('garden.link.keepOwn') },
        ],
      })
    : 'library';
  if (!details) return undefined;

  await saveWithUndo(garden => {
    const changes = linkPlant(garden, plant, variety, details === 'own');
    if (twin && (details === 'library' || !plant.fields.label)) {
      const label = separateLabel(garden, today, variety.name);
      changes.push({ type: 'plant', id, fields: { label } });
    }
    const label = t('garden.linkedTo', { name: variety.name });
    return { label, changes, varieties: [variety] };
  });
  return undefined;
}
