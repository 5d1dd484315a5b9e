import { set } from 'date-fns/set';
import { uniq } from 'es-toolkit/array/uniq';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { ReactNode } from 'react';

import { formatExactMg, formatFullDate } from './import-text';
import { COLLECTION_NAMES, RECORD_NOUNS } from '../../domain/backup/backup-format';
import { formatCount } from '../../domain/formatters';
import { hasChanges, type ImportPlan } from '../../domain/import/import-plan';
import type { IntakeLog } from '../../domain/import/intake-log';
import { ASSUMED_HOUR } from '../../domain/import/limits';
import { HOUR_MS } from '../../domain/time';
import { useFormatters } from '../../state/use-formatters';
import { useNow } from '../../state/use-now';
import { Section } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';
import { Caption, Text } from '../../ui/text';

interface PlanSummaryProps {
  plan: ImportPlan;
  log: IntakeLog | null;
}

export function PlanSummary({ plan, log }: PlanSummaryProps): ReactNode {
  const { formatTime } = useFormatters();
  const now = useNow();

  if (!hasChanges(plan)) {
    return (
      <Section title="Nothing new to import">
        <Text color="muted">
          {plan.duplicateCount > 0
            ? `You already have ${formatCount(plan.duplicateCount, 'record')} from this file.`
            : 'No records were found in this file.'}
        </Text>
      </Section>
    );
  }

  const summary = plan.intakeSummary;
  const { assumedTime = 0, invalidVolume = 0 } = log?.warningCounts ?? {};
  const assumedTimeText = formatTime(set(now, { hours: ASSUMED_HOUR, minutes: 0 }).getTime());

  return (
    <Section title="What this adds">
      {COLLECTION_NAMES.filter((name) => plan.records[name]?.length).map((name) => (
        <FactRow
          key={name}
          label={`${upperFirst(RECORD_NOUNS[name])}s`}
          value={String(plan.records[name]?.length)}
        />
      ))}
      {plan.settings && <FactRow label="Settings" value="From the backup" />}
      {summary && (
        <>
          <FactRow label="Total caffeine" value={formatExactMg(summary.totalMg)} />
          <FactRow
            label="Dates"
            value={uniq([summary.firstTakenAt, summary.lastTakenAt].map(formatFullDate)).join(
              ' – ',
            )}
          />
        </>
      )}
      {summary && summary.lastTakenAt > now + HOUR_MS && (
        <Caption color="warning">Some times are in the future. Check the dates first.</Caption>
      )}
      {plan.updateCount > 0 && (
        <Caption>{`Includes newer edits to ${formatCount(plan.updateCount, 'record')} you already have.`}</Caption>
      )}
      {plan.duplicateCount > 0 && (
        <Caption>{`Skips ${formatCount(plan.duplicateCount, 'record')} you already have.`}</Caption>
      )}
      {assumedTime > 0 && (
        <Caption>{`Assumes ${assumedTimeText} for ${formatCount(assumedTime, 'row')} with no time.`}</Caption>
      )}
      {invalidVolume > 0 && (
        <Caption>{`Leaves the volume blank in ${formatCount(invalidVolume, 'row')}, where it couldn’t be read.`}</Caption>
      )}
    </Section>
  );
}
