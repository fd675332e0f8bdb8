import type { Day } from '../common/days';
import type { PlantStatus } from '../records/catalogue';
import type { Plant } from '../records/record';
import type { Change } from '../sync/edit';

/**
 * Sets a status by hand, from a day. Both fields are always sent: the status
 * that shows may be an entry's, while the stored one is already this one.
 */
export const markStatus = (
  plant: Plant,
  status: PlantStatus,
  on: Day,
  at: string
): Change => ({
  type: 'plant',
  id: plant.id,
  fields: { status, statusSet: { on, at } },
});
