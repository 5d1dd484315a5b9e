import { z } from 'zod';

import { idSchema } from './record-schema';

export const topicSchema = z.object({
  id: idSchema,
  title: z.string().min(1),
  /** The text of the topic's tip card. */
  tip: z.string().min(1),
  /** Plain paragraphs separated by a blank line. */
  body: z.string().min(1),
});

export type KnowledgeTopic = z.infer<typeof topicSchema>;
