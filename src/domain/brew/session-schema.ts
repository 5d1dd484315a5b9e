import { z } from 'zod';

import { editableRecordSchema, idSchema, instantSchema } from '../record-schema';
import { BEAN_KINDS, GRINDS, MAX_NOTE_LENGTH, NO_BEAN_ID, STRENGTHS, TASTES } from './constants';
import { recipeSchema } from './recipe-schema';

export const beanSchema = editableRecordSchema.extend({
  name: z.string().min(1),
  roaster: z.string(),
  /** A calendar date, `yyyy-MM-dd`: it does not shift with the time zone. */
  roastDate: z.iso.date().nullable(),
  kind: z.enum(BEAN_KINDS),
  bagWeightG: z.number().positive().nullable(),
});

export const brewSessionSchema = z.object({
  id: idSchema,
  method: recipeSchema.shape.method,
  doseG: z.number().positive(),
  waterG: z.number().positive(),
  ratio: z.number().positive(),
  tempC: z.number().nullable(),
  grind: z.enum(GRINDS),
  startedAt: instantSchema,
  finishedAt: instantSchema,
  updatedAt: instantSchema,
  rating: z.int().min(1).max(5).nullable(),
  note: z.string().max(MAX_NOTE_LENGTH),
  // `recipe` and `bean` are copies: editing or deleting the originals never changes history.
  recipeId: idSchema,
  recipe: recipeSchema,
  beanId: idSchema.or(z.literal(NO_BEAN_ID)),
  bean: beanSchema.pick({ name: true, roaster: true, kind: true }).nullable(),
  grinderSetting: z.number().nullable(),
  /** Measured extraction time, pauses excluded. For espresso it is the shot time. */
  brewSeconds: z.number().min(0),
  yieldG: z.number().positive().nullable(),
  taste: z.enum(TASTES).nullable(),
  strength: z.enum(STRENGTHS).nullable(),
});

export type Bean = z.infer<typeof beanSchema>;
export type BrewSession = z.infer<typeof brewSessionSchema>;
