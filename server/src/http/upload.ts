import { Refusal } from '@dahlia/domain/common/refusal';
import type { FastifyRequest } from 'fastify';

interface Expected {
  /** Such as "photo". */
  what: string;
  /** For the whole form, which is refused unread if it announces more. */
  mostBytes: number;
  tooLarge(): Refusal;
}

/** A multipart form's part named "file", and its other fields. */
export async function readUpload(
  request: FastifyRequest,
  { what, mostBytes, tooLarge }: Expected
): Promise<{ bytes: Buffer; fields: Map<string, unknown> }> {
  const noFile = () =>
    new Refusal(
      'invalid',
      `Send the ${what} as a multipart form, in a field named "file".`,
      'file'
    );
  if (Number(request.headers['content-length']) > mostBytes) throw tooLarge();
  const fields = new Map<string, unknown>();
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') fields.set(part.fieldname, part.value);
      else if (part.fieldname !== 'file' || bytes) throw noFile();
      else {
        bytes = await part.toBuffer();
        if (part.file.truncated) throw tooLarge();
      }
    }
  } catch (error) {
    // The form's parser throws plain errors for a body that is cut short.
    throw error instanceof Refusal ? error : noFile();
  }
  if (!bytes) throw noFile();
  return { bytes, fields };
}
