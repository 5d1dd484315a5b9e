import { z } from 'zod';

import { instantSchema } from '../record-schema';
import { DAILY_LIMIT_RANGE_MG, HALF_LIFE_RANGE_H, THRESHOLD_RANGE_MG } from './limits';

/** Hard filters on the drinks that the picker recommends. */
export const preferencesSchema = z.object({
  noDairy: z.boolean(),
  noAddedSugar: z.boolean(),
  coffeeOnly: z.boolean(),
  lowCaffeine: z.boolean(),
});

export const settingsSchema = preferencesSchema.extend({
  theme: z.enum(['system', 'light', 'dark']),
  halfLifeH: z.number().min(HALF_LIFE_RANGE_H.min).max(HALF_LIFE_RANGE_H.max),
  thresholdMg: z.number().min(THRESHOLD_RANGE_MG.min).max(THRESHOLD_RANGE_MG.max),
  dailyLimitMg: z.number().min(DAILY_LIMIT_RANGE_MG.min).max(DAILY_LIMIT_RANGE_MG.max),
  /** Local wall-clock time, `HH:mm`. */
  bedtime: z.iso.time({ precision: -1 }),
  haptics: z.boolean(),
  chime: z.boolean(),
  tempUnit: z.enum(['C', 'F']),
  volumeUnit: z.enum(['ml', 'floz']),
  lastBackupAt: instantSchema.nullable(),
  schemaVersion: z.int().min(0),
  /** 0 until the user changes a setting. */
  updatedAt: instantSchema,
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type Settings = z.infer<typeof settingsSchema>;
