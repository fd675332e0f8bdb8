import type { Variety } from '@dahlia/domain/library/variety';
import type { MapFlower } from '@dahlia/domain/map/flowers';
import type { Point } from '@dahlia/domain/map/geometry';
import {
  deleteBed,
  dropFlower,
  freeSpot,
  placeFlower,
  type Placeable,
} from '@dahlia/domain/map/placing';
import type { Bed } from '@dahlia/domain/records/record';
import { linkedTo } from '@dahlia/domain/records/view';
import { remove } from '@dahlia/domain/sync/edit';
import { t } from 'i18next';
import { newId } from '@/services/ids';
import { currentGarden } from './garden/gardenState';
import { saveWithUndo } from './garden/saveEdit';
import { askConfirm } from './questions';

export const placeOnMap = (
  bed: Bed,
  name: string,
  flower: Placeable,
  varieties?: Variety[]
) =>
  saveWithUndo(garden => ({
    label: t('map.placed', { name, bed: bed.fields.name }),
    changes: [placeFlower(garden, newId(), bed, flower)],
    varieties,
  }));

export const moveOnMap = ({ placement, name }: MapFlower, to: Point) =>
  saveWithUndo(garden => ({
    label: t('map.moved', { name }),
    changes: [dropFlower(placement, garden.all('bed'), to)],
  }));

export const moveToBed = ({ placement, name }: MapFlower, bed: Bed) =>
  saveWithUndo(garden => ({
    label: t('map.moved', { name }),
    changes: [dropFlower(placement, [bed], freeSpot(garden, bed))],
  }));

export const removeFromMap = ({ placement, name }: MapFlower) =>
  saveWithUndo({
    label: t('map.removed', { name }),
    changes: [remove(placement)],
  });

export async function askAndDeleteBed(bed: Bed): Promise<void> {
  const { name } = bed.fields;
  const count = linkedTo(currentGarden(), bed.id, 'placement').length;
  const agreed =
    count === 0 ||
    (await askConfirm({
      title: t('map.deleteTitle', { name }),
      message: t('map.deleteMessage', { count }),
      confirmLabel: t('map.deleteBed'),
      danger: true,
    }));
  if (!agreed) return;
  await saveWithUndo(garden => ({
    label: t('map.bedDeleted', { name }),
    changes: deleteBed(garden, bed),
  }));
}
