import { z } from 'zod';

import { METHOD_IDS } from '../brew/constants';
import { idSchema } from '../record-schema';
import { GOALS, MOODS, TIMES_OF_DAY } from './questions';

const vesselSchema = z.enum([
  'demitasse',
  'cup',
  'teacup',
  'mug',
  'bowl',
  'gourd',
  'carafe',
  'frenchPress',
  'aeropress',
  'mokaPot',
  'shotGlass',
  'coupe',
  'smallGlass',
  'tumbler',
  'tallGlass',
  'can',
  'bottle',
  'bar',
  'tablet',
]);

const ingredientSchema = z.enum([
  'espresso',
  'decafEspresso',
  'coffee',
  'decafCoffee',
  'coldBrew',
  'coffeeFoam',
  'water',
  'tonic',
  'milk',
  'steamedMilk',
  'foam',
  'cream',
  'iceCream',
  'condensedMilk',
  'goldenMilk',
  'chocolate',
  'chocolateMilk',
  'caramel',
  'honey',
  'blackTea',
  'greenTea',
  'oolong',
  'roastedTea',
  'matcha',
  'mate',
  'rooibos',
  'herbs',
  'mint',
  'hibiscus',
  'barley',
  'cola',
  'softDrink',
  'tablet',
]);

const decorationSchema = z.enum([
  'steam',
  'ice',
  'bubbles',
  'straw',
  'bombilla',
  'heart',
  'tulip',
  'dusting',
  'whippedCream',
  'scoop',
  'lemon',
  'orange',
  'leaves',
  'flower',
  'cinnamon',
  'teaTag',
  'beans',
]);

export const artSchema = z.object({
  vessel: vesselSchema,
  finish: z.enum(['glass', 'ivory', 'coral', 'sage', 'blue', 'mustard']),
  /** Bottom first. `parts` is a volume relative to the other layers. */
  layers: z.array(z.object({ ingredient: ingredientSchema, parts: z.number().positive() })).min(1),
  /** In paint order. */
  decorations: z.array(decorationSchema),
});

/**
 * Quantities keyed by the id of a rate in `content/caffeine-rates.json`, in that rate's unit.
 * Values are optional because TypeScript infers absent keys of imported JSON as `undefined`.
 */
export const basisSchema = z.record(idSchema, z.number().positive().optional());

const weightSchema = z.number().min(0).max(1).multipleOf(0.01);

export const drinkSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  description: z.string().min(1),
  reason: z.string().min(1).max(60),
  caffeineMg: z.int().min(0),
  basis: basisSchema,
  volumeMl: z.number().positive(),
  method: z.enum([...METHOD_IDS, 'none']),
  tags: z.array(z.string()).min(1),
  isCoffee: z.boolean(),
  hasDairy: z.boolean(),
  hasAddedSugar: z.boolean(),
  moodWeights: z.record(z.enum(MOODS), weightSchema),
  goalWeights: z.record(z.enum(GOALS), weightSchema),
  timeWeights: z.record(z.enum(TIMES_OF_DAY), weightSchema),
  art: artSchema,
});

export type Art = z.infer<typeof artSchema>;
export type Drink = z.infer<typeof drinkSchema>;
