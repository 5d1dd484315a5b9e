import type { RxJsonSchema } from 'rxdb/plugins/core';

import { EDITABLE_RECORD_FIELDS } from './fields';
import type { MyDrink } from '../../domain/caffeine/schema';

export const MY_DRINK_SCHEMA: RxJsonSchema<MyDrink> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    ...EDITABLE_RECORD_FIELDS,
    name: { type: 'string' },
    caffeineMg: { type: 'number' },
    volumeMl: { type: ['number', 'null'] },
  },
  required: ['id', 'createdAt'],
};
