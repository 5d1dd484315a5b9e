import { z } from 'zod';

import { ImportError, quoteValue } from './import-error';
import {
  BACKUP_VERSION,
  RECORD_NOUNS,
  buildRecordSet,
  type Backup,
  type BackupRecord,
  type CollectionName,
  type RecordTypes,
} from '../backup/backup-format';
import { visitInBatches, type ProgressReporter } from '../backup/progress';
import { userRecipeSchema } from '../brew/recipe-schema';
import { beanSchema, brewSessionSchema } from '../brew/session-schema';
import { brewSetupSchema } from '../brew/setup-schema';
import { intakeSchema, myDrinkSchema } from '../caffeine/schema';
import { favouriteSchema, recommendationSchema } from '../drinks/schema';
import { instantSchema } from '../record-schema';
import { settingsSchema } from '../settings/schema';

const RECORD_SCHEMAS: { [Name in CollectionName]: z.ZodType<RecordTypes[Name]> } = {
  intakes: intakeSchema,
  myDrinks: myDrinkSchema,
  favourites: favouriteSchema,
  recommendations: recommendationSchema,
  brewSessions: brewSessionSchema,
  recipes: userRecipeSchema,
  brewSetups: brewSetupSchema,
  beans: beanSchema,
};

/** `subject` names `value` in the error message. */
function parseValue<T>(schema: z.ZodType<T>, value: unknown, subject: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldPath = result.error.issues[0]?.path.join('.');
  const location = fieldPath ? `${quoteValue(fieldPath)} in ${subject}` : subject;
  throw new ImportError(
    `This backup is damaged: ${location} is missing or not valid. Try another copy.`,
  );
}

/** Validates all of `document`. Throws an `ImportError` that names the first invalid value. */
export async function parseBackup(
  document: Record<string, unknown>,
  reportProgress: ProgressReporter,
): Promise<Backup> {
  const version = parseValue(z.int().min(1), document.version, 'its version number');
  if (version > BACKUP_VERSION) {
    throw new ImportError(
      'This backup was made by a newer version of the app. Update the app, then import it again.',
    );
  }
  const exportedAt = parseValue(instantSchema, document.exportedAt, 'its date');
  const settings = parseValue(settingsSchema, document.settings, 'the settings section');
  const records = await buildRecordSet(reportProgress, async (name, reportShare) => {
    const noun = RECORD_NOUNS[name];
    const values = parseValue(z.array(z.unknown()), document[name], `the list of ${noun}s`);
    const parsed: BackupRecord[] = [];
    await visitInBatches(values, reportShare, (value, index) => {
      parsed.push(parseValue<BackupRecord>(RECORD_SCHEMAS[name], value, `${noun} ${index + 1}`));
    });
    return parsed;
  });
  return { exportedAt, settings, records };
}
