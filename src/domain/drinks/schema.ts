import { z } from 'zod';

import { idSchema, instantSchema } from '../record-schema';
import { GOALS, MOODS, TIMES_OF_DAY } from './questions';
import { preferencesSchema } from '../settings/schema';

export const favouriteSchema = z.object({
  id: idSchema,
  drinkId: idSchema,
  createdAt: instantSchema,
});

export const recommendationSchema = z.object({
  id: idSchema,
  mood: z.enum(MOODS),
  goal: z.enum(GOALS),
  timeOfDay: z.enum(TIMES_OF_DAY),
  createdAt: instantSchema,
  results: z.array(z.object({ drinkId: idSchema, score: z.int().min(0).max(100) })).length(4),
  /** The preferences that filtered `results`. Omitted when none was on. */
  preferences: z.array(preferencesSchema.keyof()).optional(),
});

export type Favourite = z.infer<typeof favouriteSchema>;
export type Recommendation = z.infer<typeof recommendationSchema>;
