import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, type ReactNode } from 'react';

import { DailyTotal } from './daily-total';
import { IntakeRow } from './intake-row';
import { LevelSummary } from './level-summary';
import { computeAllowance, filterByDay, sumCaffeine } from '../../domain/caffeine/advice';
import type { Portion } from '../../domain/caffeine/schema';
import { describeAllowance } from '../../domain/caffeine/sentences';
import type { ScreenProps } from '../../routes';
import { useForecast, type LiveForecast } from '../../state/forecast';
import { useFormatters } from '../../state/use-formatters';
import { useLogDrinkNow, useUsualDrinks } from '../../state/usual-drinks';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { CaffeineChart } from '../../ui/chart/caffeine-chart';
import { Column, Fill, Row } from '../../ui/layout';
import { RecordList } from '../../ui/record-list';
import { Screen } from '../../ui/screen';
import { Caption, Text } from '../../ui/text';
import { UsualDrinksRow } from '../../ui/usual-drinks-row';

export function DashboardScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const forecast = useForecast();
  const usualDrinks = useUsualDrinks() ?? [];
  const logDrinkNow = useLogDrinkNow();
  const addButton = {
    label: 'Add drink',
    icon: Plus,
    onPress: () => navigation.navigate('AddIntake'),
  };

  return (
    <Screen
      title="Caffeine"
      hasList
      actions={
        <>
          <IconButton
            label="Trends"
            icon={ChartColumn}
            onPress={() => navigation.navigate('Trends')}
          />
          <IconButton
            label="History"
            icon={CalendarDays}
            onPress={() => navigation.navigate('IntakeHistory')}
          />
        </>
      }
      footer={
        usualDrinks.length === 0 ? (
          <Button {...addButton} />
        ) : (
          <Row gap="sm">
            <Fill>
              <UsualDrinksRow drinks={usualDrinks} onLog={logDrinkNow} />
            </Fill>
            <IconButton {...addButton} variant="primary" />
          </Row>
        )
      }
    >
      {forecast && (
        <Dashboard
          forecast={forecast}
          usualDrink={usualDrinks.find(({ caffeineMg }) => caffeineMg > 0)}
        />
      )}
    </Screen>
  );
}

function Dashboard({
  forecast,
  usualDrink,
}: {
  forecast: LiveForecast;
  usualDrink?: Portion;
}): ReactNode {
  const formatters = useFormatters();
  // The number and the verdict are the answer, so they are painted before the rest is built.
  const isFirstRender = useDeferredValue(false, true);
  if (isFirstRender) return <LevelSummary forecast={forecast} />;

  const todayIntakes = filterByDay(forecast.intakes, forecast.now);
  const allowance = computeAllowance(forecast, usualDrink?.caffeineMg);
  return (
    <RecordList
      records={todayIntakes}
      getKey={({ id }) => id}
      renderRow={(intake) => <IntakeRow intake={intake} formatters={formatters} />}
      header={
        <Column>
          <LevelSummary forecast={forecast} />
          <Card>
            <CaffeineChart forecast={forecast} formatTime={formatters.formatTime} />
            <Text preset="captionBold">{describeAllowance(allowance, usualDrink, formatters)}</Text>
          </Card>
          <Caption align="center">An estimate, not medical advice.</Caption>
          <DailyTotal
            totalMg={sumCaffeine(todayIntakes)}
            limitMg={forecast.settings.dailyLimitMg}
          />
        </Column>
      }
      empty={
        <Column gap="none">
          <Text preset="label">No drinks logged yet</Text>
          <Caption>Add one to see what it means for tonight.</Caption>
        </Column>
      }
    />
  );
}
