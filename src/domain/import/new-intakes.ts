import { scaleProgress, visitInBatches, type ProgressReporter } from '../backup/progress';
import type { Intake } from '../caffeine/schema';
import { MINUTE_MS } from '../time';

/** To the minute, because a spreadsheet often drops the seconds when it saves a file again. */
function getContentKey({ takenAt, caffeineMg, name }: Intake): string {
  return `${Math.floor(takenAt / MINUTE_MS)} ${caffeineMg} ${name.normalize('NFKC').toLowerCase()}`;
}

/**
 * Returns the `incoming` intakes that are not in `stored`. Each stored intake matches at most one
 * incoming intake: by id, which survives an edit, or else by content.
 */
export async function selectNewIntakes(
  incoming: readonly Intake[],
  stored: readonly Intake[],
  reportProgress: ProgressReporter,
): Promise<Intake[]> {
  const unmatchedIds = new Set<string>();
  await visitInBatches(incoming, scaleProgress(reportProgress, 0, 0.2), ({ id }) => {
    unmatchedIds.add(id);
  });

  const storedCountsByContent = new Map<string, number>();
  await visitInBatches(stored, scaleProgress(reportProgress, 0.2, 0.6), (intake) => {
    const isMatchedById = unmatchedIds.delete(intake.id);
    if (isMatchedById) return;
    const key = getContentKey(intake);
    storedCountsByContent.set(key, (storedCountsByContent.get(key) ?? 0) + 1);
  });

  const newIntakes: Intake[] = [];
  await visitInBatches(incoming, scaleProgress(reportProgress, 0.6, 1), (intake) => {
    if (!unmatchedIds.has(intake.id)) return;
    const key = getContentKey(intake);
    const storedCount = storedCountsByContent.get(key) ?? 0;
    if (storedCount > 0) storedCountsByContent.set(key, storedCount - 1);
    else newIntakes.push(intake);
  });
  return newIntakes;
}
