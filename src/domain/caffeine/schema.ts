import { z } from 'zod';

import { editableRecordSchema, idSchema, instantSchema } from '../record-schema';
import { MAX_DOSE_MG } from './limits';

const portionSchema = z.object({
  name: z.string().min(1),
  caffeineMg: z.number().min(0).max(MAX_DOSE_MG),
  volumeMl: z.number().positive().nullable(),
});

export const intakeSchema = editableRecordSchema.extend({
  ...portionSchema.shape,
  drinkId: idSchema.nullable(),
  takenAt: instantSchema,
  /** Duration of an even intake starting at `takenAt`; 0 means at once. */
  sipMinutes: z.number().min(0),
});

export const myDrinkSchema = editableRecordSchema.extend(portionSchema.shape);

export type Portion = z.infer<typeof portionSchema>;
export type Intake = z.infer<typeof intakeSchema>;
export type MyDrink = z.infer<typeof myDrinkSchema>;
