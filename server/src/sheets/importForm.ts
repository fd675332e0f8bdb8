import { LIMITS } from '@dahlia/domain/common/limits';
import { Refusal } from '@dahlia/domain/common/refusal';
import { mappingSchema } from '@dahlia/domain/sheets/protocol';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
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

const noFile = () =>
  new Refusal(
    'invalid',
    'Send the spreadsheet as a multipart form, in a field named "file".',
    'file'
  );

export async function readImportForm(request: FastifyRequest) {
  const announced = Number(request.headers['content-length']);
  if (announced > LIMITS.sheetBytes + ROOM_FOR_FIELDS) throw fileTooLarge();
  const fields = new Map<string, unknown>();
  let bytes: Uint8Array | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') fields.set(part.fieldname, part.value);
      else if (part.fieldname !== 'file') throw noFile();
      else {
        bytes = await part.toBuffer();
        if (part.file.truncated) throw fileTooLarge();
      }
    }
  } catch (error) {
    throw error instanceof Refusal ? error : noFile();
  }
  if (!bytes) throw noFile();
  return { bytes, ...fieldsSchema.parse(Object.fromEntries(fields)) };
}
