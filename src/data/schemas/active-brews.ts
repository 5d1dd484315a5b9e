import type { RxJsonSchema } from 'rxdb/plugins/core';

import { EDITABLE_RECORD_FIELDS } from './fields';
import type { ActiveBrew } from '../../domain/brew/active-brew';

export const ACTIVE_BREW_SCHEMA: RxJsonSchema<ActiveBrew> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    ...EDITABLE_RECORD_FIELDS,
    recipe: { type: 'object' },
    timer: { type: 'object' },
    parameters: { type: 'object' },
  },
  required: ['id', 'createdAt'],
};
