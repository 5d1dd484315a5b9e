import type { RxJsonSchema } from 'rxdb/plugins/core';

import { ID_FIELD, INSTANT_FIELD } from './fields';
import type { Recommendation } from '../../domain/drinks/schema';

export const RECOMMENDATION_SCHEMA: RxJsonSchema<Recommendation> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: ID_FIELD,
    mood: { type: 'string' },
    goal: { type: 'string' },
    timeOfDay: { type: 'string' },
    createdAt: INSTANT_FIELD,
    preferences: { type: 'array', items: { type: 'string' } },
    results: { type: 'array', items: { type: 'object' } },
  },
  required: ['id', 'createdAt'],
};
