import { z } from 'zod';

/** The body of `POST /behavior`. Each call replaces the previous behavior; `{}` is normal. */
export const modelBehaviorSchema = z.strictObject({
  /** Turns 12/03/2024 into 12/04/2024. */
  altersDates: z.boolean().optional(),
  /** Leaves every segment that contains this text out of the reply. */
  dropsSegmentContaining: z.string().optional(),
  /** Answers this many requests, and holds the later ones until the behavior is replaced. */
  stallsAfterRequestCount: z.int().nonnegative().optional(),
  delayMs: z.number().nonnegative().optional(),
  /** Answers every request with this HTTP status. */
  failsWithStatus: z.int().min(400).max(599).optional(),
});

export type ModelBehavior = z.infer<typeof modelBehaviorSchema>;
