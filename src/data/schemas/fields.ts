import { MAX_INSTANT } from '../../domain/time';

export const ID_FIELD = { type: 'string', maxLength: 100 } as const;

export const INSTANT_FIELD = {
  type: 'number',
  minimum: 0,
  maximum: MAX_INSTANT,
  multipleOf: 1,
} as const;

export const EDITABLE_RECORD_FIELDS = {
  id: ID_FIELD,
  createdAt: INSTANT_FIELD,
  updatedAt: INSTANT_FIELD,
} as const;
