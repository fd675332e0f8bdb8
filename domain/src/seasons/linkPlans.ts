import { fieldsByName } from '../records/record';
import { find, linkedTo, type GardenView } from '../records/view';
import { draftEdit } from '../sync/draftEdit';
import { update, type Change } from '../sync/edit';
import { canDraw, presetFromStore } from './planting';
import { isOwnSource } from './sources';
import { supplyOf } from './supply';

/**
 * An own planting entered while the store held nothing for it was never offered
 * "Take from my store". It draws on the store as soon as there is something.
 */
export const linkPlans = (
  before: GardenView,
  after: GardenView,
  plantId: string
): Change[] =>
  linkedTo(before, plantId, 'seasonRecord').flatMap(({ id, fields }) => {
    if (fields.fromStore || !isOwnSource(fields.source)) return [];
    const plan = find(after, 'seasonRecord', id);
    return plan &&
      presetFromStore(plan.fields, supplyOf(after, plan.fields)) &&
      !canDraw(fields, supplyOf(before, fields))
      ? update(plan, { fromStore: true })
      : [];
  });

/** The plants for which these changes enter or correct a dig or stock entry. */
export const plantsStocked = (
  garden: GardenView,
  changes: readonly Change[]
): Set<string> =>
  new Set(
    changes.flatMap(({ type, id, fields = {} }) => {
      const isEntry = type === 'digRecord' || type === 'stockMove';
      if (!isEntry || Object.keys(fields).length === 0) return [];
      const record = garden.lookUp(id);
      return String(fields.plantId ?? (record && fieldsByName(record).plantId));
    })
  );

/** An action's changes, followed by those of `linkPlans`. */
export function withPlansLinked(
  garden: GardenView,
  changes: Change[],
  at: string
): Change[] {
  const plantIds = [...plantsStocked(garden, changes)];
  if (plantIds.length === 0) return changes;
  const after = draftEdit(garden, { id: '', at, changes });
  return [...changes, ...plantIds.flatMap(id => linkPlans(garden, after, id))];
}
