import { meanBy } from 'es-toolkit/math/meanBy';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactNode } from 'react';

import { BarChart } from './bar-chart';
import { sumCaffeine } from '../../../domain/caffeine/advice';
import { describeInsight } from '../../../domain/caffeine/insight';
import { computeTrends, getTrendsQueryStart, type Trends } from '../../../domain/caffeine/trends';
import { formatCount, formatMg } from '../../../domain/formatters';
import { getDayStart } from '../../../domain/time';
import type { ScreenProps } from '../../../routes';
import { useSettings } from '../../../state/contexts';
import { useIntakesBetween } from '../../../state/intakes';
import { useFormatters } from '../../../state/use-formatters';
import { useNow } from '../../../state/use-now';
import { Section } from '../../../ui/card';
import { SegmentedControl } from '../../../ui/choice';
import { EmptyState } from '../../../ui/empty-state';
import { FactRow } from '../../../ui/fact-row';
import { Column } from '../../../ui/layout';
import { Meter } from '../../../ui/meter';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Caption } from '../../../ui/text';

const PERIOD_OPTIONS = [
  { value: 7, label: 'Week' },
  { value: 30, label: 'Month' },
  { value: 365, label: 'Year' },
];

const MAX_LISTED_SOURCES = 6;

export function TrendsScreen({ navigation }: ScreenProps<'Trends'>): ReactNode {
  const [dayCount, setDayCount] = useState(7);
  return (
    <Screen title="Trends" onBack={navigation.goBack}>
      <SegmentedControl
        label="Period"
        switchesView
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <PeriodTrends key={dayCount} dayCount={dayCount} />
    </Screen>
  );
}

function PeriodTrends({ dayCount }: { dayCount: number }): ReactNode {
  const now = useNow();
  const settings = useSettings();
  const formatters = useFormatters();
  const intakes = useIntakesBetween(getTrendsQueryStart(now, dayCount), getDayStart(now, 1));
  if (!intakes) return null;
  if (intakes.length === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title="Nothing to show yet"
        prompt="Trends appear here as you log your drinks."
      />
    );
  }

  const { dailyLimitMg, thresholdMg } = settings;
  const trends = computeTrends(intakes, settings, now, dayCount);
  const insight = describeInsight(trends, settings, formatters);
  const loggedDays = trends.days.filter(({ time }) => time >= getDayStart(trends.firstIntakeAt));
  const highDayCount = trends.days.filter(({ valueMg }) => valueMg > dailyLimitMg).length;
  const highNightCount = trends.nights.filter(({ valueMg }) => valueMg > thresholdMg).length;

  return (
    <>
      {insight !== null && <Notice icon={Lightbulb} title={insight} />}
      <Section title="Daily totals">
        <Caption>
          {formatMg(meanBy(loggedDays, (day) => day.valueMg))} a day on average.{' '}
          {formatCount(highDayCount, 'day')} over the {formatMg(dailyLimitMg)} line.
        </Caption>
        <BarChart
          label="Daily totals"
          points={trends.days}
          limitMg={dailyLimitMg}
          color="outline"
        />
      </Section>
      <Section title="Nights">
        <Caption>
          The highest level in the 5 hours from bedtime. {formatCount(highNightCount, 'night')} over
          the {formatMg(thresholdMg)} line.
        </Caption>
        <BarChart label="Nights" points={trends.nights} limitMg={thresholdMg} color="success" />
      </Section>
      {trends.sources.length > 0 && <Sources sources={trends.sources} />}
    </>
  );
}

function Sources({ sources }: Pick<Trends, 'sources'>): ReactNode {
  const totalMg = sumCaffeine(sources);
  const otherMg = sumCaffeine(sources.slice(MAX_LISTED_SOURCES));
  const rows = sources.slice(0, MAX_LISTED_SOURCES);
  if (otherMg > 0) rows.push({ name: 'Everything else', caffeineMg: otherMg });
  return (
    <Section title="Where it comes from">
      {rows.map(({ name, caffeineMg }) => (
        <Column key={name} gap="xs">
          <FactRow label={name} value={`${Math.round((100 * caffeineMg) / totalMg)}%`} />
          <Meter fraction={caffeineMg / totalMg} />
        </Column>
      ))}
    </Section>
  );
}
