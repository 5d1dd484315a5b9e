import type { RxJsonSchema } from 'rxdb/plugins/core';

import { ID_FIELD, INSTANT_FIELD } from './fields';
import type { Favourite } from '../../domain/drinks/schema';

/** Keyed by `drinkId`, so a drink has at most one favourite. */
export const FAVOURITE_SCHEMA: RxJsonSchema<Favourite> = {
  version: 0,
  type: 'object',
  primaryKey: 'drinkId',
  properties: {
    id: ID_FIELD,
    drinkId: ID_FIELD,
    createdAt: INSTANT_FIELD,
  },
  required: ['drinkId', 'createdAt'],
};
