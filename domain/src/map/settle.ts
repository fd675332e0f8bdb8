import type { Placement } from '../records/record';
import { find, linkedTo } from '../records/view';
import type { Draft, Revision } from '../sync/draft';
import { nearestInside } from './geometry';

/**
 * Keeps each flower that an edit touches inside its bed, and of its plant's
 * variety. As part of the edit, this holds on the server and is undone with it.
 */
export function settlePlacements(draft: Draft): void {
  const touched = draft.revisions().flatMap(each => touchedBy(draft, each));
  for (const placement of touched) {
    const { fields } = placement;
    const bed = find(draft, 'bed', fields.bedId);
    const { x, y } = bed ? nearestInside(bed.fields.points, fields) : fields;
    const { varietyId } = (find(draft, 'plant', fields.plantId) ?? placement)
      .fields;
    if (x !== fields.x || y !== fields.y || varietyId !== fields.varietyId) {
      draft.put({ ...placement, fields: { ...fields, x, y, varietyId } });
    }
  }
}

function touchedBy(draft: Draft, { before, after }: Revision): Placement[] {
  if (after.deleted) return [];
  if (after.type === 'placement') return [after];
  const isReshaped =
    after.type === 'bed' &&
    before?.type === 'bed' &&
    before.fields.points !== after.fields.points;
  const isRelinked =
    after.type === 'plant' &&
    before?.type === 'plant' &&
    before.fields.varietyId !== after.fields.varietyId;
  return isReshaped || isRelinked ? linkedTo(draft, after.id, 'placement') : [];
}
