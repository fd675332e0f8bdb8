import { daySchema, type Day } from '@dahlia/domain/common/days';
import type { PlantSummary } from '@dahlia/domain/garden/plantSummaries';
import type { SeasonRecord } from '@dahlia/domain/records/record';
import {
  canDraw,
  checkTubersHeld,
  presetFromStore,
  presetPlanting,
  type PlantingValues,
} from '@dahlia/domain/seasons/planting';
import { lastPlantingDay, pastSources } from '@dahlia/domain/seasons/sources';
import { supplyOf } from '@dahlia/domain/seasons/supply';
import { add, remove, update } from '@dahlia/domain/sync/edit';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { newId } from '@/services/ids';
import { saveWithUndo } from '@/stores/garden/saveEdit';
import { useEditForm } from './useEditForm';
import { useGarden } from './useGarden';
import { useToday } from './useToday';

export interface PlantingTarget {
  plant: PlantSummary;
  year: number;
  /** The planting to edit, as it was when the form opened. */
  planting?: SeasonRecord;
  /** The date that a new planting starts with. */
  day?: Day;
}

export function usePlantingForm(
  { plant: { id: plantId, name }, year, planting, day }: PlantingTarget,
  onDone: () => void
) {
  const garden = useGarden();
  const today = useToday();
  const [{ initial, ...remembered }] = useState(() => ({
    initial: planting?.fields ?? {
      ...presetPlanting(garden, plantId, year, today),
      ...(day && { plantedOn: day }),
    },
    sources: pastSources(garden),
    lastDay: lastPlantingDay(garden, year),
  }));

  function supplyFor(values: PlantingValues) {
    const plantedOn = daySchema.safeParse(values.plantedOn).data ?? null;
    return supplyOf(garden, { plantId, year, plantedOn }, planting?.id);
  }

  // A planting that had nothing to draw on was never asked about the store.
  const [choseStore, setChoseStore] = useState(
    () =>
      !!planting && (initial.fromStore || canDraw(initial, supplyFor(initial)))
  );

  const { form, ...editing } = useEditForm<PlantingValues>({
    initial,
    toEdit(values, touched) {
      if (!planting || 'startType' in touched || 'fromStore' in touched) {
        checkTubersHeld(values, supplyFor(values));
      }
      const change = planting
        ? update(planting, touched)
        : add('seasonRecord', newId(), { ...values, plantId, year });
      return { label: t('planting.saved', { name, year }), changes: [change] };
    },
    onSaved: onDone,
  });
  const values = useWatch({ control: form.control }) as PlantingValues;
  const supply = supplyFor(values);

  // The switch follows the other fields until it is set by hand.
  const preset = !choseStore && presetFromStore(values, supply);
  useEffect(() => {
    if (!choseStore) form.setValue('fromStore', preset);
  }, [form, choseStore, preset]);

  function setFromStore(fromStore: boolean) {
    setChoseStore(true);
    form.setValue('fromStore', fromStore, { shouldDirty: true });
  }

  async function deletePlanting() {
    if (!planting) return;
    const label = t('planting.deleted', { name });
    if (await saveWithUndo({ label, changes: [remove(planting)] })) onDone();
  }

  return {
    ...editing,
    ...remembered,
    values,
    supply,
    setFromStore,
    deletePlanting,
  };
}
export type PlantingForm = ReturnType<typeof usePlantingForm>;
