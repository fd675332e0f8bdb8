import { fieldsByName } from './fieldsByName';
import type { GardenRecord, RecordType } from './record';

/** Varieties and media live outside the garden; the server vouches for them. */
export type LinkTarget = RecordType | 'variety' | 'media';

export interface Link {
  field: string;
  to: LinkTarget;
  id: string;
}

/** A field's name says what it points at, on whichever record it stands. */
const LINK_FIELDS: [field: string, to: LinkTarget][] = [
  ['plantId', 'plant'],
  ['mergedInto', 'plant'],
  ['seedlingId', 'seedling'],
  ['crossId', 'cross'],
  ['bedId', 'bed'],
  ['varietyId', 'variety'],
  ['mediaId', 'media'],
];

/** Everything that a record refers to. */
export function linksOf(record: GardenRecord): Link[] {
  const fields = fieldsByName(record);
  const targets: [string, LinkTarget][] =
    record.type === 'cross'
      ? [
          ['seedParentId', record.fields.seedParentKind],
          ['pollenParentId', record.fields.pollenParentKind],
        ]
      : LINK_FIELDS;
  const links: Link[] = [];
  for (const [field, to] of targets) {
    const id = fields[field];
    if (typeof id === 'string') links.push({ field, to, id });
  }
  return links;
}

export const isGardenLink = (link: Link): link is Link & { to: RecordType } =>
  link.to !== 'variety' && link.to !== 'media';
