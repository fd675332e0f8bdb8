import { eq } from 'drizzle-orm';
import type { UserRow } from '../accounts/tables';
import type { Services } from '../platform/services';
import { advance, withOrder } from './advanceOrder';
import { orderFor } from './readOrders';
import { settleDue } from './settle';
import { orders } from './tables';

/** A moderator who bought or sold the order is refused. */
export async function decideDispute(
  services: Services,
  moderator: UserRow,
  id: string,
  decision: 'refund' | 'release'
): Promise<void> {
  const { order, party } = await orderFor(services, moderator, id);
  await withOrder(services, order, (shop, current) =>
    advance(shop, current, decision, party)
  );
  await settleDue(services, eq(orders.id, id));
}
