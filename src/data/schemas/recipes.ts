import type { RxJsonSchema } from 'rxdb/plugins/core';

import { EDITABLE_RECORD_FIELDS } from './fields';
import type { UserRecipe } from '../../domain/brew/recipe-schema';

export const RECIPE_SCHEMA: RxJsonSchema<UserRecipe> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    ...EDITABLE_RECORD_FIELDS,
    name: { type: 'string' },
    method: { type: 'string' },
    brewer: { type: 'string' },
    defaultDoseG: { type: 'number' },
    doseMinG: { type: 'number' },
    doseMaxG: { type: 'number' },
    defaultRatio: { type: 'number' },
    ratioMin: { type: 'number' },
    ratioMax: { type: 'number' },
    ratioBasis: { type: 'string' },
    tempC: { type: ['number', 'null'] },
    grind: { type: 'string' },
    capacityG: { type: ['number', 'null'] },
    glassMl: { type: ['number', 'null'] },
    summary: { type: 'string' },
    credit: { type: ['string', 'null'] },
    steps: { type: 'array', items: { type: 'object' } },
  },
  required: ['id', 'createdAt'],
};
