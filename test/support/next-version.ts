import { defineCollection } from '../../src/data/collection-definition';
import { COLLECTION_DEFINITIONS } from '../../src/data/collections';
import { INTAKE_SCHEMA } from '../../src/data/schemas/intakes';
import type { Intake } from '../../src/domain/caffeine/schema';

/** Not idempotent, so a record that was migrated twice or not at all is detected. */
export function renameIntake(intake: Intake): Intake {
  return { ...intake, name: `${intake.name}, migrated` };
}

/** `definitions` with one more version of the intakes, which `migrateIntake` converts to. */
export function defineNextVersion(
  migrateIntake: (intake: Intake) => Intake,
  definitions = COLLECTION_DEFINITIONS,
): typeof COLLECTION_DEFINITIONS {
  const version = definitions.intakes.schema.version + 1;
  const migrationStrategies = {
    ...definitions.intakes.migrationStrategies,
    [version]: migrateIntake,
  };
  return {
    ...definitions,
    intakes: defineCollection<Intake>(
      { ...INTAKE_SCHEMA, version },
      { timeField: 'takenAt', migrationStrategies },
    ),
  };
}
