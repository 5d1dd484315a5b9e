import { z } from 'zod';

import { idSchema, instantSchema } from '../record-schema';

const brewParametersSchema = z.object({
  doseG: z.number().positive(),
  ratio: z.number().positive(),
  tempC: z.number().nullable(),
  grinderSetting: z.number().nullable(),
  beanId: idSchema.nullable(),
});

/** The last values used with one recipe. */
export const brewSetupSchema = brewParametersSchema.extend({
  recipeId: idSchema,
  updatedAt: instantSchema,
});

export type BrewParameters = z.infer<typeof brewParametersSchema>;
export type BrewSetup = z.infer<typeof brewSetupSchema>;
