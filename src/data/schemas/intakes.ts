import type { RxJsonSchema } from 'rxdb/plugins/core';

import { EDITABLE_RECORD_FIELDS, INSTANT_FIELD } from './fields';
import type { Intake } from '../../domain/caffeine/schema';

export const INTAKE_SCHEMA: RxJsonSchema<Intake> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    ...EDITABLE_RECORD_FIELDS,
    drinkId: { type: ['string', 'null'] },
    name: { type: 'string' },
    caffeineMg: { type: 'number' },
    volumeMl: { type: ['number', 'null'] },
    takenAt: INSTANT_FIELD,
    sipMinutes: { type: 'number' },
  },
  required: ['id', 'takenAt'],
};
