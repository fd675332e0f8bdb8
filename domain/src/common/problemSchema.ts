import { z } from 'zod';

/** The one error shape, from a rule on the phone or in a 4xx reply. */
export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The input at fault, so that a form can speak at the field. */
  field: z.string().optional(),
  editId: z.string().optional(),
});
