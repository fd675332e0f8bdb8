import { sql } from 'drizzle-orm';
import { recordLinks } from '../sync/tables';
import type { MediaUse } from './mediaUse';
import { media } from './tables';

/** A garden's photos are for their owner alone. */
export const gardenPhotos: MediaUse = {
  keeps: sql`EXISTS (SELECT FROM ${recordLinks} WHERE ${recordLinks.targetId} = ${media.id})`,
};
