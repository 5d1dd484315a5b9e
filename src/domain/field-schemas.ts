import { z } from 'zod';

import { parseAmount } from './number-text';

const MAX_NAME_LENGTH = 200;

export interface NumberFieldRules {
  min: number;
  max: number;
  /** Shown after the range in the error message. */
  unit?: string;
  parse?: (text: string) => number | null;
}

/** Validates a text field as a number from `min` to `max`, and outputs that number. */
export function createNumberFieldSchema({
  min,
  max,
  unit,
  parse = parseAmount,
}: NumberFieldRules): z.ZodType<number, string> {
  const error = `Enter a number from ${min} to ${max}${unit ? ` ${unit}` : ''}`;
  return z.string().transform(parse).pipe(z.number(error).min(min, error).max(max, error));
}

/** Like `createNumberFieldSchema`, but a blank field is valid and outputs `null`. */
export function createOptionalNumberFieldSchema(
  rules: NumberFieldRules,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createNumberFieldSchema(rules).nullable());
}

export function createTextFieldSchema(maxLength = MAX_NAME_LENGTH): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer`);
}

export const nameFieldSchema = createTextFieldSchema().min(1, 'Enter a name');
