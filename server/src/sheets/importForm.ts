import { LIMITS } from '@dahlia/domain/common/limits';
import { Refusal } from '@dahlia/domain/common/refusal';
import { mappingSchema } from '@dahlia/domain/sheets/protocol';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { readUpload } from '../http/upload';
import { fileTooLarge } from './readTables';

const ROOM_FOR_FIELDS = 2 * 1024 ** 2;

export const flagSchema = z.stringbool('Use true or false.');

/** A part sent as application/json arrives parsed. */
function jsonIn(value: unknown): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value || '{}') : value;
  } catch {
    throw new Refusal('invalid', 'The mapping is not JSON.', 'mapping');
  }
}

const fieldsSchema = z.object({
  mapping: z.preprocess(jsonIn, mappingSchema).default({}),
  dryRun: flagSchema.default(false),
});

export async function readImportForm(request: FastifyRequest) {
  const { bytes, fields } = await readUpload(request, {
    what: 'spreadsheet',
    mostBytes: LIMITS.sheetBytes + ROOM_FOR_FIELDS,
    tooLarge: fileTooLarge,
  });
  return { bytes, ...fieldsSchema.parse(Object.fromEntries(fields)) };
}
