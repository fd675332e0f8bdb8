import type { z } from 'zod';
import { Refusal } from './refusal';

/** Throws the first problem, under its field's name. */
export function checked<Output>(
  schema: z.ZodType<Output>,
  values: unknown
): Output {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal('invalid', issue?.message ?? '', issue?.path.join('.'));
}
