import { round } from 'es-toolkit/math/round';
import { z } from 'zod';

import {
  createTemperatureFieldSchema,
  durationFieldSchema,
  toTemperatureField,
} from './brew-fields';
import { formatDuration, parseRatio } from './format';
import { recipeSchema, type BrewStep, type Recipe, type UserRecipe } from './recipe-schema';
import { createNumberFieldSchema, createTextFieldSchema, nameFieldSchema } from '../field-schemas';
import { parseDecimal } from '../number-text';
import type { Draft } from '../record-schema';
import type { Settings } from '../settings/schema';

export const MAX_STEP_COUNT = 30;

const MAX_STEP_HOURS = 72;
const MAX_INSTRUCTION_LENGTH = 500;
/** A recipe outside its method's range can be adjusted in Setup by this share either way. */
const RANGE_MARGIN = 0.25;
const OTHER_METHOD_DOSES_G = { min: 5, max: 100 };

const stepFieldsSchema = z.object({
  title: nameFieldSchema,
  text: createTextFieldSchema(MAX_INSTRUCTION_LENGTH),
  duration: durationFieldSchema.refine(
    (seconds) => seconds >= 1 && seconds <= MAX_STEP_HOURS * 3600,
    `Enter a time from 1 second to ${MAX_STEP_HOURS} hours`,
  ),
  waterPercent: createNumberFieldSchema({ min: 0, max: 100, parse: parseDecimal }),
  waitsForTap: z.boolean(),
  // Not editable: a copied step keeps them.
  pourSeconds: z.number().optional(),
  topicId: z.string().optional(),
});

const stepsFieldSchema = z
  .array(stepFieldsSchema)
  .min(1)
  .superRefine((steps, context) => {
    steps.forEach(({ waterPercent }, index) => {
      const path = [index, 'waterPercent'];
      const previousPercent = steps[index - 1]?.waterPercent ?? 0;
      if (waterPercent < previousPercent) {
        context.addIssue({
          code: 'custom',
          path,
          message: `Water can't go down: the step before reaches ${previousPercent}%`,
        });
      } else if (index === steps.length - 1 && waterPercent < 100) {
        context.addIssue({ code: 'custom', path, message: 'The last step must reach 100%' });
      }
    });
  });

const commonFieldsSchema = z.object({
  name: nameFieldSchema,
  method: recipeSchema.shape.method,
  brewer: nameFieldSchema,
  doseG: createNumberFieldSchema({ min: 1, max: 2000, unit: 'g' }),
  ratio: createNumberFieldSchema({ min: 1, max: 100, parse: parseRatio }),
  grind: recipeSchema.shape.grind,
  steps: stepsFieldSchema,
});

type StepFields = z.input<typeof stepFieldsSchema>;
export type RecipeFields = z.input<typeof commonFieldsSchema> & { temperature: string };
type ParsedRecipeFields = z.output<typeof commonFieldsSchema> & { temperature: number | null };

export const BLANK_STEP: StepFields = {
  title: '',
  text: '',
  duration: '0:30',
  waterPercent: '100',
  waitsForTap: false,
};

export function createRecipeFieldsSchema(
  unit: Settings['tempUnit'],
): z.ZodType<ParsedRecipeFields, RecipeFields> {
  return commonFieldsSchema.extend({ temperature: createTemperatureFieldSchema(unit) });
}

function toStepFields({
  seconds,
  waterFraction,
  waitsForTap = false,
  ...step
}: BrewStep): StepFields {
  return {
    ...step,
    waitsForTap,
    duration: formatDuration(seconds),
    waterPercent: String(round(waterFraction * 100, 2)),
  };
}

/** The fields of `recipe`, or of a blank recipe if it is `null`. */
export function toRecipeFields(recipe: Recipe | null, unit: Settings['tempUnit']): RecipeFields {
  if (!recipe) {
    return {
      name: '',
      method: 'other',
      brewer: '',
      doseG: '15',
      ratio: '15',
      temperature: toTemperatureField(93, unit),
      grind: 'medium',
      steps: [BLANK_STEP],
    };
  }
  return {
    name: recipe.name,
    method: recipe.method,
    brewer: recipe.brewer,
    doseG: String(recipe.defaultDoseG),
    ratio: String(recipe.defaultRatio),
    temperature: toTemperatureField(recipe.tempC, unit),
    grind: recipe.grind,
    steps: recipe.steps.map(toStepFields),
  };
}

/** The range from `min` to `max`, widened with a margin if `value` lies outside it. */
function widenRange(value: number, min = Infinity, max = -Infinity): [number, number] {
  if (value >= min && value <= max) return [min, max];
  return [
    Math.min(min, round(value * (1 - RANGE_MARGIN), 1)),
    Math.max(max, round(value * (1 + RANGE_MARGIN), 1)),
  ];
}

/** `template` is a recipe of the same method, which supplies what the form does not ask for. */
export function toRecipeDraft(
  fields: ParsedRecipeFields,
  template: Recipe | undefined,
): Draft<UserRecipe> {
  const [doseMinG, doseMaxG] = widenRange(
    fields.doseG,
    template?.doseMinG ?? OTHER_METHOD_DOSES_G.min,
    template?.doseMaxG ?? OTHER_METHOD_DOSES_G.max,
  );
  const [ratioMin, ratioMax] = widenRange(fields.ratio, template?.ratioMin, template?.ratioMax);
  return {
    name: fields.name,
    method: fields.method,
    brewer: fields.brewer,
    defaultDoseG: fields.doseG,
    doseMinG,
    doseMaxG,
    defaultRatio: fields.ratio,
    ratioMin,
    ratioMax,
    ratioBasis: template?.ratioBasis ?? 'totalWater',
    tempC: fields.temperature,
    grind: fields.grind,
    steps: fields.steps.map(({ duration, waterPercent, ...step }) => ({
      ...step,
      seconds: duration,
      waterFraction: waterPercent / 100,
    })),
    capacityG: template?.capacityG ?? null,
    glassMl: template?.glassMl ?? null,
    summary: '',
    credit: template?.credit ?? null,
  };
}
