import type { RxJsonSchema } from 'rxdb/plugins/core';

import { EDITABLE_RECORD_FIELDS } from './fields';
import type { Bean } from '../../domain/brew/session-schema';

export const BEAN_SCHEMA: RxJsonSchema<Bean> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    ...EDITABLE_RECORD_FIELDS,
    name: { type: 'string' },
    roaster: { type: 'string' },
    roastDate: { type: ['string', 'null'] },
    kind: { type: 'string' },
    bagWeightG: { type: ['number', 'null'] },
  },
  required: ['id', 'createdAt'],
};
