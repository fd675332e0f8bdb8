import type { Day } from '../common/days';
import { compareText, matchKey } from '../common/text';
import type { SeasonRecord } from '../records/record';
import type { Garden } from '../records/view';
import { byCreation } from '../stock/events';
import type { Season } from './seasons';

export const OWN_STOCK = 'Own stock';

const OWN_WORDS =
  /^(from)?(my)?(own)?(stock|store|stored|storage|tubers?|clumps?|cuttings?|seeds?|divisions?|garden|saved|mine|me|self|lastyear)?$/;

/** Blank, or a way of saying "mine": the source names nobody else. */
export const isOwnSource = (source: string): boolean =>
  OWN_WORDS.test(matchKey(source));

/** Who the line first came from, however many years of own stock followed. */
export const firstSupplierOf = (
  seasons: readonly Season[]
): { source: string; year: number } | undefined =>
  [...seasons]
    .reverse()
    .flatMap(season => season.plantings)
    .find(({ fields }) => !isOwnSource(fields.source))?.fields;

/** Every supplier once, the one entered last first. */
export function pastSources(garden: Garden): string[] {
  const lastUsed = new Map<string, string>();
  for (const { fields } of garden.all('seasonRecord')) {
    const used = `${fields.createdAt} ${fields.year}`;
    if (used > (lastUsed.get(fields.source) ?? '')) {
      lastUsed.set(fields.source, used);
    }
  }
  const spellings = new Map<string, string>();
  const newestFirst = [...lastUsed].sort((a, b) => compareText(b[1], a[1]));
  for (const [source] of newestFirst) {
    const key = matchKey(source);
    if (!isOwnSource(source) && !spellings.has(key)) spellings.set(key, source);
  }
  return [...spellings.values()];
}

/** The date of the planting entered last for a season. */
export function lastPlantingDay(garden: Garden, year: number): Day | null {
  let last: SeasonRecord | undefined;
  for (const planting of garden.all('seasonRecord')) {
    if (planting.fields.year !== year || !planting.fields.plantedOn) continue;
    if (!last || byCreation(planting, last) > 0) last = planting;
  }
  return last?.fields.plantedOn ?? null;
}
