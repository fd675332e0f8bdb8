import { z } from 'zod';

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
