import { z } from 'zod';

import { METHOD_IDS } from '../brew/constants';
import { idSchema } from '../record-schema';
import { GOALS, MOODS, TIMES_OF_DAY } from './questions';

const weightSchema = z.number().min(0).max(1);

export const drinkSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  description: z.string().min(1),
  reason: z.string().min(1),
  caffeineMg: z.number().min(0),
  volumeMl: z.number().positive(),
  method: z.enum([...METHOD_IDS, 'none']),
  tags: z.array(z.string()).min(1),
  moodWeights: z.record(z.enum(MOODS), weightSchema),
  goalWeights: z.record(z.enum(GOALS), weightSchema),
  timeWeights: z.record(z.enum(TIMES_OF_DAY), weightSchema),
});

export type Drink = z.infer<typeof drinkSchema>;
