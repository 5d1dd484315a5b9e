import { z } from 'zod';

import { durationFieldSchema, grinderFieldSchema } from './brew-fields';
import { MAX_NOTE_LENGTH } from './constants';
import { formatDuration } from './format';
import { brewSessionSchema, type BrewSession } from './session-schema';
import { createOptionalNumberFieldSchema, createTextFieldSchema } from '../field-schemas';
import { parseDecimal } from '../number-text';

/** What can be added to a session after the cup. Each output is the session field of that name. */
export const reviewFieldsSchema = brewSessionSchema
  .pick({ rating: true, taste: true, strength: true })
  .extend({
    note: createTextFieldSchema(MAX_NOTE_LENGTH),
    grinderSetting: grinderFieldSchema,
    brewSeconds: durationFieldSchema,
    yieldG: createOptionalNumberFieldSchema({ min: 1, max: 2000, unit: 'g', parse: parseDecimal }),
  });

type ReviewFields = z.input<typeof reviewFieldsSchema>;

export function toReviewFields({
  rating,
  taste,
  strength,
  note,
  grinderSetting,
  brewSeconds,
  yieldG,
}: BrewSession): ReviewFields {
  return {
    rating,
    taste,
    strength,
    note,
    grinderSetting: String(grinderSetting ?? ''),
    brewSeconds: formatDuration(brewSeconds),
    yieldG: String(yieldG ?? ''),
  };
}

/** The valid fields only, so that an error in one does not keep the others from being saved. */
export function parseValidReviewFields(fields: ReviewFields): Partial<BrewSession> {
  const entries = Object.entries(reviewFieldsSchema.shape).flatMap(([name, schema]) => {
    const result = schema.safeParse(fields[name as keyof ReviewFields]);
    return result.success ? [[name, result.data] as const] : [];
  });
  return Object.fromEntries(entries);
}
