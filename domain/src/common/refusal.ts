import { z } from 'zod';

/** The one error shape, from a rule on the phone or in a 4xx reply. */
export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The input at fault, so that a form can speak at the field. */
  field: z.string().optional(),
  editId: z.string().optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** A rule said no. The message is written for the grower. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly field?: string
  ) {
    super(message);
  }

  toProblem(): Problem {
    return { code: this.code, message: this.message, field: this.field };
  }
}
