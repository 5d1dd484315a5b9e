import type { RxJsonSchema } from 'rxdb/plugins/core';

import { ID_FIELD, INSTANT_FIELD } from './fields';
import type { BrewSetup } from '../../domain/brew/setup-schema';

export const BREW_SETUP_SCHEMA: RxJsonSchema<BrewSetup> = {
  version: 0,
  type: 'object',
  primaryKey: 'recipeId',
  properties: {
    recipeId: ID_FIELD,
    doseG: { type: 'number' },
    ratio: { type: 'number' },
    tempC: { type: ['number', 'null'] },
    grinderSetting: { type: ['number', 'null'] },
    beanId: { type: ['string', 'null'] },
    updatedAt: INSTANT_FIELD,
  },
  required: ['recipeId', 'updatedAt'],
};
