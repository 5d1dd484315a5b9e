import { z } from 'zod';

import { editableRecordSchema, idSchema } from '../record-schema';
import { GRINDS, METHOD_IDS, RATIO_BASES } from './constants';

const brewStepSchema = z.object({
  title: z.string().min(1),
  text: z.string(),
  /** The stage's length, or its target length when `waitsForTap` is set. */
  seconds: z.int().positive(),
  /** Cumulative share of the total water at the end of this step. */
  waterFraction: z.number().min(0).max(1),
  /** How much of the stage the pour takes. Without it, the pour takes the whole stage. */
  pourSeconds: z.int().positive().optional(),
  waitsForTap: z.boolean().optional(),
  topicId: idSchema.optional(),
});

export const recipeSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  method: z.enum([...METHOD_IDS, 'other']),
  brewer: z.string().min(1),
  defaultDoseG: z.number().positive(),
  doseMinG: z.number().positive(),
  doseMaxG: z.number().positive(),
  defaultRatio: z.number().positive(),
  ratioMin: z.number().positive(),
  ratioMax: z.number().positive(),
  ratioBasis: z.enum(RATIO_BASES),
  /** `null` means room temperature. */
  tempC: z.number().nullable(),
  grind: z.enum(GRINDS),
  steps: z.array(brewStepSchema).min(1),
  /** The most water that the brewer holds, or `null` if that sets no limit. */
  capacityG: z.number().positive().nullable(),
  /** For a batch such as cold brew, the amount of it in one glass; otherwise `null`. */
  glassMl: z.number().positive().nullable(),
  summary: z.string(),
  credit: z.string().nullable(),
});

export const userRecipeSchema = recipeSchema.extend(editableRecordSchema.shape);

export type BrewStep = z.infer<typeof brewStepSchema>;
export type Recipe = z.infer<typeof recipeSchema>;
export type UserRecipe = z.infer<typeof userRecipeSchema>;
