import { foldName } from '../common/foldName';
import { matchKey } from '../common/text';
import { readClassification } from '../library/classification';
import { readStartType } from './cells';
import type { Column, Meaning } from './protocol';
import type { HeadingCount } from './table';

/** The words that growers use. For a name, the earlier word is the surer. */
const WORDS: Partial<Record<Meaning, string>> = {
  name: 'name, variety name, dahlia name, cultivar name, plant name, flower name, tuber name, cultivar, variety, varieties, dahlia, dahlias, dahlia variety, plant, flower, seedling, code',
  year: 'year, season, yr, year grown, growing season, growing year, year planted, planting year, purchase year, year purchased, year bought, year acquired',
  source:
    'source, from, bought from, purchased from, purchase source, vendor, supplier, seller, nursery, farm, grower, origin, where from, where bought, where purchased, got from, acquired from, tuber source',
  plantedOn:
    'planted, planted on, planted out, plant, planting, planted in ground, in ground, plant out, set out',
  firstBloomOn:
    'first bloom, first bloom on, 1st bloom, bloom, bloomed, first bloomed, first flower, first flowered, flowered, flowering, first flowering',
  startCount:
    'started with, started, start count, started from, tubers planted, planted tubers, plants, plants grown, planted count, planted qty',
  startType:
    'start type, started as, grown from, planted as, tuber or cutting, tuber cutting, propagation',
  dugOn:
    'dug, dug on, dug up, dig, digging, lifted, lifting, harvested, harvest',
  yieldCount:
    'yield, yield count, tuber yield, tubers dug, dug tubers, tubers harvested, tubers lifted, tubers produced, harvest count, divisions, tubers after dividing',
  plantsDug: 'plants dug, clumps dug, clumps, plants lifted',
  digForm: 'stored as, clump or divided, whole or divided, dig form',
  inStore:
    'in store, in storage, in stock, stock, on hand, tubers stored, stored tubers, tubers in storage, stored now',
  packing:
    'packing, packed in, packing material, storage medium, medium, storage method, wrap',
  location:
    'location, storage, storage location, storage place, stored in, stored at, where stored, place, box, bin, crate, tub',
  form: 'form, flower form, bloom form, bloom type, flower type, shape, class, classification, ads class, ads classification, ads, group',
  sizeClass:
    'size, size class, bloom size, flower size, diameter, bloom diameter',
  colors:
    'color, colors, colour, colours, flower color, bloom color, flower colour',
  hybridizer: 'hybridizer, hybridiser, originator, breeder, raiser, bred by',
  notes:
    'notes, note, comments, comment, remarks, observations, description, details',
};

const MEANING_BY_KEY = new Map(
  Object.entries(WORDS)
    .flatMap(([meaning, words]) =>
      words
        .split(', ')
        .map(word => [matchKey(word), meaning as Meaning] as const)
    )
    .reverse()
);
const NAME_KEYS = WORDS.name?.split(', ').map(matchKey) ?? [];

/** Counts that could be of tubers planted, dug or in store. */
const BARE_COUNT =
  /^(tubers?|tubercount|totaltubers|count|qty|quantity|number|amount|stored|howmany)$/;
const COUNT_WORDS = /^(number|num|no|qty|quantity|amount|count|total)( of)? /;
const COUNTED_INSTEAD: Partial<Record<Meaning, Meaning>> = {
  plantedOn: 'startCount',
  dugOn: 'yieldCount',
};
const YEAR = /(?<!\d)(19[5-9]\d|20\d\d)(?!\d)/;

export function yearIn(text: string): number | null {
  const [year] = YEAR.exec(text) ?? [];
  return year ? Number(year) : null;
}

function keyOf(heading: string): string {
  const words = foldName(heading.replace(YEAR, ' ').replace(/\(.*\)/, ' '));
  return matchKey(words.replace(/^of /, '').replace(COUNT_WORDS, ''));
}

function meaningOf(heading: string): Meaning | undefined {
  const key = keyOf(heading);
  const undated = key.replace(/^date(of)?|date$/, '');
  if (undated === key) return MEANING_BY_KEY.get(key);
  const meaning =
    undated === 'plant' ? 'plantedOn' : MEANING_BY_KEY.get(undated);
  return meaning?.endsWith('On') ? meaning : undefined;
}

const isYearCount = (heading: string) =>
  yearIn(heading) !== null &&
  (keyOf(heading) === '' || BARE_COUNT.test(keyOf(heading)));

/** A header names the plant. A title such as "Dahlias" alone scores least. */
export const countGrowerHeadings: HeadingCount = cells => {
  const filled = cells.filter(cell => cell.trim());
  const meanings = filled.map(meaningOf);
  if (!meanings.includes('name')) return 0;
  const known = meanings.filter(Boolean).length;
  return known + filled.filter(isYearCount).length + Math.min(filled.length, 2);
};

const mostly = (samples: string[], fits: (cell: string) => unknown) =>
  samples.filter(fits).length > samples.length / 2;

const isNumber = (cell: string) => /^\d{1,3}$/.test(cell);

/** "Type", or a second column of names, is known by what it holds. */
function meaningByContent(samples: string[]): Meaning {
  if (mostly(samples, readStartType)) return 'startType';
  const isForm = (cell: string) => !isNumber(cell) && readClassification(cell);
  return mostly(samples, isForm) ? 'form' : 'other';
}

function guess(heading: string, samples: string[], isName: boolean): Meaning {
  const meaning = meaningOf(heading);
  if (isName) return 'name';
  if (isYearCount(heading)) return 'yieldCount';
  if (meaning === 'name' || keyOf(heading) === 'type')
    return meaningByContent(samples);
  if (meaning === 'startCount' && mostly(samples, readStartType))
    return 'startType';
  const counted = meaning && COUNTED_INSTEAD[meaning];
  return counted && mostly(samples, isNumber) ? counted : (meaning ?? 'other');
}

/** Each column's likely meaning. No two columns get the same field. */
export function guessColumns(
  headings: string[],
  samplesOf: (index: number) => string[]
): Column[] {
  const keys = headings.map(keyOf);
  const nameKey = NAME_KEYS.find(key => keys.includes(key));
  const nameIndex = nameKey ? keys.indexOf(nameKey) : -1;
  const taken = new Set<string>();
  return headings.map((heading, index) => {
    const samples = samplesOf(index);
    const year = index === nameIndex ? null : yearIn(heading);
    const guessed = guess(heading, samples, index === nameIndex);
    const slot = `${guessed} ${year}`;
    const meaning = guessed !== 'notes' && taken.has(slot) ? 'other' : guessed;
    taken.add(slot);
    const key = keys[index] ?? '';
    const unsure = year === null ? BARE_COUNT.test(key) : key === '';
    return { heading, meaning, year, unsure, samples: samples.slice(0, 3) };
  });
}
