import type { GardenView } from '../records/view';
import { checkDraft, type EditContext } from '../rules/checkDraft';
import type { Revision } from './draft';
import { draftEdit, type FieldReferee } from './draftEdit';
import type { Edit } from './edit';

/**
 * What an edit does to a garden, or a `Refusal`. The garden is not changed.
 * The phone calls this before queueing, and the server before storing.
 */
export function applyEdit(
  garden: GardenView,
  edit: Edit,
  context: EditContext,
  wins?: FieldReferee
): Revision[] {
  const draft = draftEdit(garden, edit, wins);
  checkDraft(draft, context);
  return draft.revisions();
}
