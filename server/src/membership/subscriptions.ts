import { Refusal } from '@dahlia/domain/common/refusal';
import { and, desc, eq, inArray, lte, sql } from 'drizzle-orm';
import { type UserRow, users } from '../accounts/tables';
import { type Database, onlyRow } from '../db/database';
import { DAY_MS, later, MINUTE_MS } from '../platform/clock';
import type { Services } from '../platform/services';
import { askAppStore } from './appStore';
import { askGooglePlay } from './googlePlay';
import type { Purchase } from './store';
import { type Subscription, subscriptions } from './tables';

type Store = Subscription['store'];
const STORES = { apple: askAppStore, google: askGooglePlay };

const SOON_MS = 10 * MINUTE_MS;
/** The stores keep trying a failed card for up to this long. */
const BILLING_RETRY_MS = 60 * DAY_MS;

/** Daily, to see a refund, and often around the time of renewal. */
function nextCheck(expiresAt: Date, now: Date): Date | null {
  const left = expiresAt.getTime() - now.getTime();
  if (left < -BILLING_RETRY_MS) return null;
  return later(
    now,
    Math.min(DAY_MS, Math.max(SOON_MS, Math.abs(left) - SOON_MS))
  );
}

/** Asks the store, and gives its buyer Garden+ for as long as the store says. */
export async function redeemReceipt(
  services: Services,
  userId: string,
  store: Store,
  receipt: string
): Promise<UserRow> {
  const purchase = await STORES[store](services, receipt);
  if (purchase.userId !== userId) {
    throw new Refusal(
      'conflict',
      'This purchase belongs to another account.',
      'receipt'
    );
  }
  const member = await record(services, userId, store, purchase);
  if (!purchase.until || purchase.until <= services.clock.now()) {
    throw new Refusal(
      'membership_ended',
      'This Garden+ subscription is not active.',
      'receipt'
    );
  }
  return member;
}

async function record(
  { db, clock }: Services,
  userId: string,
  store: Store,
  purchase: Purchase
) {
  const now = clock.now();
  const ownOnes = and(
    eq(subscriptions.store, store),
    eq(subscriptions.userId, userId)
  );
  const member = await db.transaction(async tx => {
    await tx
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    const ended = [purchase.replaces, !purchase.until && purchase.id].filter(
      id => typeof id === 'string'
    );
    await tx
      .update(subscriptions)
      .set({
        expiresAt: sql`least(${subscriptions.expiresAt}, ${now.toISOString()}::timestamptz)`,
      })
      .where(and(ownOnes, inArray(subscriptions.purchaseId, ended)));
    if (purchase.until) {
      // It is checked again soon unless the acknowledgement below goes through.
      const term = { expiresAt: purchase.until, checkAt: later(now, SOON_MS) };
      await tx
        .insert(subscriptions)
        .values({ store, purchaseId: purchase.id, userId, ...term })
        .onConflictDoUpdate({
          target: [subscriptions.store, subscriptions.purchaseId],
          set: term,
        });
    }
    return followSubscriptions(tx, userId);
  });

  if (purchase.until) {
    await purchase.acknowledge?.();
    await db
      .update(subscriptions)
      .set({ checkAt: nextCheck(purchase.until, now) })
      .where(and(ownOnes, eq(subscriptions.purchaseId, purchase.id)));
  }
  return member;
}

async function followSubscriptions(
  tx: Database,
  userId: string
): Promise<UserRow> {
  const [longest] = await tx
    .select({
      memberUntil: subscriptions.expiresAt,
      memberStore: subscriptions.store,
    })
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(desc(subscriptions.expiresAt))
    .limit(1);
  if (longest) await tx.update(users).set(longest).where(eq(users.id, userId));
  return onlyRow(await tx.select().from(users).where(eq(users.id, userId)));
}

/** Asks again about those that are due. A store that is down ends nothing. */
export async function recheckSubscriptions(services: Services): Promise<void> {
  const { db, clock, log } = services;
  const isDue = lte(subscriptions.checkAt, clock.now());
  for (const { store, purchaseId, userId, expiresAt } of await db
    .select()
    .from(subscriptions)
    .where(isDue)) {
    // Moving the time claims the row, so that another server passes it by.
    const claimed = await db
      .update(subscriptions)
      .set({ checkAt: nextCheck(expiresAt, clock.now()) })
      .where(
        and(
          eq(subscriptions.store, store),
          eq(subscriptions.purchaseId, purchaseId),
          isDue
        )
      )
      .returning();
    if (claimed.length === 0) continue;
    await STORES[store](services, purchaseId)
      .then(purchase => record(services, userId, store, purchase))
      .catch(error => log.error('A subscription could not be checked.', error));
  }
}
