import type { RxJsonSchema } from 'rxdb/plugins/core';

import { ID_FIELD, INSTANT_FIELD } from './fields';
import { DEFAULT_SETTINGS } from '../../domain/settings/defaults';
import type { Settings } from '../../domain/settings/schema';

export const SETTINGS_SCHEMA: RxJsonSchema<Settings & { id: string }> = {
  version: DEFAULT_SETTINGS.schemaVersion,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: ID_FIELD,
    theme: { type: 'string' },
    halfLifeH: { type: 'number' },
    thresholdMg: { type: 'number' },
    dailyLimitMg: { type: 'number' },
    bedtime: { type: 'string' },
    haptics: { type: 'boolean' },
    chime: { type: 'boolean' },
    tempUnit: { type: 'string' },
    volumeUnit: { type: 'string' },
    noDairy: { type: 'boolean' },
    noAddedSugar: { type: 'boolean' },
    coffeeOnly: { type: 'boolean' },
    lowCaffeine: { type: 'boolean' },
    lastBackupAt: { type: ['number', 'null'] },
    schemaVersion: { type: 'integer' },
    updatedAt: INSTANT_FIELD,
  },
  required: ['id', 'updatedAt'],
};
