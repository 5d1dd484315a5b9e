import type { RxJsonSchema } from 'rxdb/plugins/core';

import { ID_FIELD, INSTANT_FIELD } from './fields';
import type { BrewSession } from '../../domain/brew/session-schema';

export const BREW_SESSION_SCHEMA: RxJsonSchema<BrewSession> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: ID_FIELD,
    method: { type: 'string' },
    doseG: { type: 'number' },
    waterG: { type: 'number' },
    ratio: { type: 'number' },
    tempC: { type: ['number', 'null'] },
    grind: { type: 'string' },
    startedAt: INSTANT_FIELD,
    finishedAt: INSTANT_FIELD,
    updatedAt: INSTANT_FIELD,
    rating: { type: ['number', 'null'] },
    note: { type: 'string' },
    recipeId: ID_FIELD,
    recipe: { type: 'object' },
    beanId: ID_FIELD,
    bean: { type: ['object', 'null'] },
    grinderSetting: { type: ['number', 'null'] },
    brewSeconds: { type: 'number' },
    yieldG: { type: ['number', 'null'] },
    taste: { type: ['string', 'null'] },
    strength: { type: ['string', 'null'] },
  },
  required: ['id', 'finishedAt', 'recipeId', 'beanId'],
};
