import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IntakeRow } from './intake-row';
import type { Intake } from '../../domain/caffeine/schema';
import { formatDay, formatMg } from '../../domain/formatters';
import { getDayStart, type Instant } from '../../domain/time';
import type { ScreenProps } from '../../routes';
import { useIntakePages } from '../../state/intakes';
import { useFormatters } from '../../state/use-formatters';
import { useToday } from '../../state/use-now';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { RecordList } from '../../ui/record-list';
import { Screen } from '../../ui/screen';
import { Caption, Heading } from '../../ui/text';

interface Day {
  id: string;
  dayStart: Instant;
  totalMg: number;
}

/** `intakes`, which are newest first, with a heading before each day's. */
function insertDayHeadings(intakes: readonly Intake[]): (Day | Intake)[] {
  const rows: (Day | Intake)[] = [];
  let day: Day | undefined;
  for (const intake of intakes) {
    if (!day || intake.takenAt < day.dayStart) {
      const dayStart = getDayStart(intake.takenAt);
      day = { id: `day-${dayStart}`, dayStart, totalMg: 0 };
      rows.push(day);
    }
    day.totalMg += intake.caffeineMg;
    rows.push(intake);
  }
  return rows;
}

export function HistoryScreen({ navigation }: ScreenProps<'IntakeHistory'>): ReactNode {
  const { records, loadMore } = useIntakePages();
  const formatters = useFormatters();
  const today = useToday();
  return (
    <Screen title="History" onBack={navigation.goBack} hasList>
      <RecordList
        records={records && insertDayHeadings(records)}
        loadMore={loadMore}
        getKey={({ id }) => id}
        getRowType={(row) => ('dayStart' in row ? 'day' : 'intake')}
        renderRow={(row) =>
          'dayStart' in row ? (
            <DayHeading day={row} today={today} />
          ) : (
            <IntakeRow intake={row} formatters={formatters} />
          )
        }
        empty={
          <EmptyState
            icon={CalendarDays}
            title="No drinks logged yet"
            prompt="Every drink you log is kept here, day by day."
          />
        }
      />
    </Screen>
  );
}

function DayHeading({ day, today }: { day: Day; today: Instant }): ReactNode {
  return (
    <View style={styles.heading}>
      <Row align="baseline" justify="space-between" wraps>
        <Heading>{formatDay(day.dayStart, today)}</Heading>
        <Caption>{formatMg(day.totalMg)}</Caption>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: {
    borderBottomColor: theme.colors.divider,
    borderBottomWidth: 1,
    paddingBottom: theme.space.xs,
    paddingTop: theme.space.lg,
  },
}));
