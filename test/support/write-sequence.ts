import { buildIndexedIntake, NEWEST_TIME } from './stored-records';
import type { Intake } from '../../src/domain/caffeine/schema';

type Write =
  | { kind: 'insert'; intakes: Intake[] }
  | { kind: 'update'; intake: Intake }
  | { kind: 'remove'; id: string };

const BATCH_SIZE = 20;

/** An endless sequence: insert a batch, change the time of one of its records, remove another. */
export function getWrite(writeIndex: number): Write {
  const firstIndex = Math.floor(writeIndex / 3) * BATCH_SIZE;
  switch (writeIndex % 3) {
    case 0:
      return {
        kind: 'insert',
        intakes: Array.from({ length: BATCH_SIZE }, (_, offset) =>
          buildIndexedIntake(firstIndex + offset),
        ),
      };
    case 1:
      return {
        kind: 'update',
        intake: buildIndexedIntake(firstIndex, { takenAt: NEWEST_TIME + writeIndex }),
      };
    default:
      return { kind: 'remove', id: buildIndexedIntake(firstIndex + 1).id };
  }
}

/** The records after the first `writeCount` writes, newest first. */
export function getExpectedIntakes(writeCount: number): Intake[] {
  const intakesById = new Map<string, Intake>();
  for (let writeIndex = 0; writeIndex < writeCount; writeIndex++) {
    const write = getWrite(writeIndex);
    if (write.kind === 'remove') intakesById.delete(write.id);
    else if (write.kind === 'update') intakesById.set(write.intake.id, write.intake);
    else for (const intake of write.intakes) intakesById.set(intake.id, intake);
  }
  return [...intakesById.values()].sort((first, second) => second.takenAt - first.takenAt);
}
