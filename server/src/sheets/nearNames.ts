import { foldName } from '@dahlia/domain/common/foldName';
import type { NameMatch } from '@dahlia/domain/sheets/protocol';
import { desc, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { varieties } from '../library/tables';

/** More than anyone would look through in a preview. */
const NAMES_TRIED = 500;
const LEAST_LIKENESS = 0.55;

/** Offers each unlinked name the Library's most similar one, if it is close. */
export async function suggestVarieties(
  db: Database,
  names: NameMatch[]
): Promise<void> {
  const { id, name, nameWords } = varieties;
  const unlinked = names
    .filter(
      match =>
        !(match.variety ?? match.suggestion) &&
        !match.inGarden &&
        /\p{L}{3}/u.test(match.name)
    )
    .slice(0, NAMES_TRIED);
  for (const match of unlinked) {
    const words = foldName(match.name);
    const likeness = sql`similarity(${nameWords}, ${words})`;
    const [nearest = null] = await db
      .select({ id, name })
      .from(varieties)
      .where(sql`${nameWords} % ${words} and ${likeness} >= ${LEAST_LIKENESS}`)
      .orderBy(desc(likeness), id)
      .limit(1);
    match.suggestion = nearest;
  }
}
