import { matchKey } from '../common/text';
import type { Bed } from '../records/record';

/** The next numbered name that no bed has, as after one was deleted. */
export function nextBedName(
  beds: readonly Bed[],
  nameOf: (number: number) => string
): string {
  const taken = new Set(beds.map(bed => matchKey(bed.fields.name)));
  let number = beds.length + 1;
  while (taken.has(matchKey(nameOf(number)))) number += 1;
  return nameOf(number);
}
