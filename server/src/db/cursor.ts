import { Refusal } from '@dahlia/domain/common/refusal';
import type { z } from 'zod';

/** Where a page ended: the values that its last row is sorted by. */
export const writeCursor = (position: unknown): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function readCursor<Position>(
  cursor: string,
  schema: z.ZodType<Position>
): Position {
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString())
    );
  } catch {
    throw new Refusal(
      'invalid',
      'That cursor is not from this list. Start again from the first page.',
      'cursor'
    );
  }
}
