import { isGardenLink, linksOf } from '../records/links';
import type { GardenRecord } from '../records/record';
import type { GardenView } from '../records/view';
import { refuse } from './rule';

/** Walks up from a link: plant to seedling, to its cross, to the parents. */
export function refuseAncestorLoop(
  garden: GardenView,
  record: GardenRecord,
  field: string
): void {
  const start = linksOf(record).find(link => link.field === field);
  if (!start || !isGardenLink(start)) return;
  if (garden.referrers(record.id).length === 0) return;

  const ancestors = new Set([start.id]);
  for (const id of ancestors) {
    if (id === record.id) {
      refuse(field, 'That would make a seedling its own ancestor.');
    }
    const ancestor = garden.lookUp(id);
    for (const link of ancestor ? linksOf(ancestor) : []) {
      if (isGardenLink(link)) ancestors.add(link.id);
    }
  }
}
