import type { z } from 'zod';
import type { problemSchema } from './problemSchema';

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
