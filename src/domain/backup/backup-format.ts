import { sumBy } from 'es-toolkit/math/sumBy';

import { scaleProgress, type ProgressReporter } from './progress';
import type { UserRecipe } from '../brew/recipe-schema';
import type { Bean, BrewSession } from '../brew/session-schema';
import type { BrewSetup } from '../brew/setup-schema';
import type { Intake, MyDrink } from '../caffeine/schema';
import type { Favourite, Recommendation } from '../drinks/schema';
import type { Settings } from '../settings/schema';
import type { Instant } from '../time';

export const BACKUP_FORMAT = 'coffee-backup';

/** Increase this when a record's fields change, and upgrade older files in `parseBackup`. */
export const BACKUP_VERSION = 1;

export interface RecordTypes {
  intakes: Intake;
  myDrinks: MyDrink;
  favourites: Favourite;
  recommendations: Recommendation;
  brewSessions: BrewSession;
  recipes: UserRecipe;
  brewSetups: BrewSetup;
  beans: Bean;
}

export type CollectionName = keyof RecordTypes;
export type BackupRecord = RecordTypes[CollectionName];
export type RecordSet = { [Name in CollectionName]: RecordTypes[Name][] };

export interface Backup {
  exportedAt: Instant;
  settings: Settings;
  records: RecordSet;
}

/** What the user calls one record of each collection. */
export const RECORD_NOUNS: Record<CollectionName, string> = {
  intakes: 'intake',
  myDrinks: 'saved drink',
  favourites: 'favourite',
  recommendations: 'recommendation',
  brewSessions: 'brew',
  recipes: 'recipe',
  brewSetups: 'brew setup',
  beans: 'bean',
};

export const COLLECTION_NAMES = Object.keys(RECORD_NOUNS) as CollectionName[];

export function countRecords(records: Partial<RecordSet>): number {
  return sumBy(COLLECTION_NAMES, (name) => records[name]?.length ?? 0);
}

/** Calls `getRecords` for each collection in turn. It must return records of that collection. */
export async function buildRecordSet(
  reportProgress: ProgressReporter,
  getRecords: (name: CollectionName, reportProgress: ProgressReporter) => Promise<BackupRecord[]>,
): Promise<RecordSet> {
  const records: Partial<Record<CollectionName, BackupRecord[]>> = {};
  const share = 1 / COLLECTION_NAMES.length;
  for (const [index, name] of COLLECTION_NAMES.entries()) {
    const reportShare = scaleProgress(reportProgress, index * share, (index + 1) * share);
    records[name] = await getRecords(name, reportShare);
  }
  return records as RecordSet;
}
