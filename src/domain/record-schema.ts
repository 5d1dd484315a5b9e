import { z } from 'zod';

import { MAX_INSTANT } from './time';

export const idSchema = z.string().min(1).max(100);
export const instantSchema = z.int().min(0).max(MAX_INSTANT);

export const editableRecordSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type EditableRecord = z.infer<typeof editableRecordSchema>;

/** A record before the store has stamped its id and timestamps. */
export type Draft<T extends EditableRecord> = Omit<T, keyof EditableRecord>;
