import { z } from 'zod';

import { computeWaterG } from './amounts';
import { parseDuration, parseRatio } from './format';
import type { Recipe } from './recipe-schema';
import type { BrewParameters } from './setup-schema';
import { createNumberFieldSchema, createOptionalNumberFieldSchema } from '../field-schemas';
import { parseAmount, parseDecimal } from '../number-text';
import type { Settings } from '../settings/schema';
import { toCelsius, toFahrenheit } from '../units';

type TempUnit = Settings['tempUnit'];

/** Brew Setup as typed. `temperature` is in the unit chosen in Settings. */
export interface SetupFields extends Record<
  'doseG' | 'waterG' | 'ratio' | 'temperature' | 'grinderSetting',
  string
> {
  beanId: string | null;
}

export const grinderFieldSchema = createOptionalNumberFieldSchema({
  min: 0,
  max: 9999,
  parse: parseDecimal,
});

export const durationFieldSchema = z
  .string()
  .transform(parseDuration)
  .pipe(z.number('Enter a time such as 45, 1:30 or 12 h'));

export function toTemperatureField(tempC: number | null, unit: TempUnit): string {
  if (tempC === null) return '';
  return String(unit === 'F' ? toFahrenheit(tempC) : tempC);
}

/** Outputs °C. A blank field means room temperature. */
export function createTemperatureFieldSchema(unit: TempUnit): z.ZodType<number | null, string> {
  if (unit === 'C') return createOptionalNumberFieldSchema({ min: 0, max: 100, unit: '°C' });
  return createOptionalNumberFieldSchema({ min: 32, max: 212, unit: '°F' }).transform((tempF) =>
    tempF === null ? null : toCelsius(tempF),
  );
}

export function toSetupFields(
  recipe: Recipe,
  parameters: BrewParameters,
  unit: TempUnit,
): SetupFields {
  return {
    doseG: String(parameters.doseG),
    waterG: String(computeWaterG(recipe, parameters)),
    ratio: String(parameters.ratio),
    temperature: toTemperatureField(parameters.tempC, unit),
    grinderSetting: String(parameters.grinderSetting ?? ''),
    beanId: parameters.beanId,
  };
}

export function createSetupFieldsSchema(
  recipe: Recipe,
  unit: TempUnit,
): z.ZodType<BrewParameters, SetupFields> {
  return z
    .object({
      doseG: createNumberFieldSchema({
        min: recipe.doseMinG,
        max: recipe.doseMaxG,
        unit: 'g',
        parse: parseDecimal,
      }),
      // The amount only sets the dose, which has the limits.
      waterG: z.string().refine((text) => parseAmount(text) !== null, 'Enter a number'),
      ratio: createNumberFieldSchema({
        min: recipe.ratioMin,
        max: recipe.ratioMax,
        parse: parseRatio,
      }),
      temperature: createTemperatureFieldSchema(unit),
      grinderSetting: grinderFieldSchema,
      beanId: z.string().nullable(),
    })
    .transform(({ doseG, ratio, temperature, grinderSetting, beanId }) => ({
      doseG,
      ratio,
      tempC: temperature,
      grinderSetting,
      beanId,
    }));
}
