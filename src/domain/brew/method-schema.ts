import { z } from 'zod';

import { idSchema } from '../record-schema';
import { METHOD_IDS } from './constants';
import { recipeSchema } from './recipe-schema';

export const brewMethodSchema = recipeSchema
  .pick({
    name: true,
    defaultRatio: true,
    ratioMin: true,
    ratioMax: true,
    ratioBasis: true,
    tempC: true,
    grind: true,
    steps: true,
  })
  .extend({
    id: z.enum(METHOD_IDS),
    /** The first topic supplies the tip card in Brew Setup. */
    topicIds: z.tuple([idSchema], idSchema),
  });

export type BrewMethod = z.infer<typeof brewMethodSchema>;
