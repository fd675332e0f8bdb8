import type { GardenView } from './view';

/** The plant that carries this one's history now: itself, unless merged. */
export function survivorOf(garden: GardenView, plantId: string): string {
  const passed = new Set<string>();
  let id = plantId;
  while (!passed.has(id)) {
    passed.add(id);
    const plant = garden.lookUp(id);
    if (plant?.type === 'plant') id = plant.fields.mergedInto ?? id;
  }
  return id;
}
