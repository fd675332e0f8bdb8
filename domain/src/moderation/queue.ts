import { z } from 'zod';

/** Something that waits for a moderator, in words that fit any kind. */
export const queueItemSchema = z.object({
  kind: z.string(),
  id: z.string(),
  /** Such as "Library photo" or "Dispute". */
  heading: z.string(),
  title: z.string(),
  details: z.array(z.object({ label: z.string(), value: z.string() })),
  mediaIds: z.array(z.string()),
  createdAt: z.string(),
  decisions: z.array(
    z.object({
      value: z.string(),
      label: z.string(),
      /** Asked first, for a decision that cannot be taken back. */
      question: z.string().optional(),
    })
  ),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

export const queueSchema = z.object({ items: z.array(queueItemSchema) });
