import { z } from 'zod';

import { MAX_DOSE_MG } from '../caffeine/limits';
import { idSchema } from '../record-schema';
import { basisSchema } from './drink-schema';

const categorySchema = z.enum([
  'coffee',
  'tea',
  'caffeine-free',
  'soft drink',
  'energy drink',
  'chocolate',
  'food',
  'tablet',
]);

const doseSchema = z.int().min(0).max(MAX_DOSE_MG);

const servingSchema = z.object({
  label: z.string().min(1).max(14),
  caffeineMg: doseSchema,
  /** `null` if the item has no decaf version. */
  decafMg: doseSchema.nullable(),
  /** `null` for solids, and where the source gives no volume. */
  volumeMl: z.number().positive().nullable(),
  basis: basisSchema,
});

export const catalogueItemSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  category: categorySchema,
  aliases: z.array(z.string().min(1)),
  /** The id of a curated drink, or a key of `content/art-presets.json`. */
  artId: idSchema,
  defaultServingIndex: z.int().min(0),
  /** In ascending order of `caffeineMg`. */
  servings: z.array(servingSchema).min(1),
});

export type Serving = z.infer<typeof servingSchema>;
export type CatalogueItem = z.infer<typeof catalogueItemSchema>;
