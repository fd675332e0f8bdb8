import { z } from 'zod';
import { textSchema } from '../common/text';
import { stateCodeSchema } from './states';

export const userSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  email: z.string(),
  /** A two-letter US state code, or blank. */
  state: z.string(),
  isMember: z.boolean(),
  memberUntil: z.string().nullable(),
  role: z.enum(['grower', 'moderator']),
  /** Whether the garden's names and pictures show on the storefront. */
  showsGarden: z.boolean(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

/** What a grower may change about their account. A field left out stays. */
export const profileSchema = z
  .object({
    displayName: textSchema(60)
      .trim()
      .regex(/^\P{Cc}*$/u, 'Keep the name on one line.'),
    state: z
      .string('Choose a state.')
      .trim()
      .toUpperCase()
      .refine(
        code => code === '' || stateCodeSchema.safeParse(code).success,
        'Choose a US state.'
      ),
    showsGarden: z.boolean(),
  })
  .partial();
export type Profile = z.infer<typeof profileSchema>;
