import { validateIntakeTime } from '../../../domain/caffeine/intake-window';
import { MINUTE_MS, type Instant } from '../../../domain/time';
import { useServices } from '../../../state/contexts';
import { useFormatters } from '../../../state/use-formatters';
import { useNow } from '../../../state/use-now';
import { Button } from '../../../ui/button';
import { SegmentedControl, type Option } from '../../../ui/choice';
import { withFieldGroup } from '../../../ui/form/use-app-form';
import { Column, Row } from '../../../ui/layout';

export interface Timing {
  /** `null` means the moment of saving. */
  takenAt: Instant | null;
  sipMinutes: number;
}

export const DEFAULT_TIMING: Timing = { takenAt: null, sipMinutes: 0 };
export const TIMING_FIELD_NAMES = { takenAt: 'takenAt', sipMinutes: 'sipMinutes' } as const;

const TIME_SHORTCUTS = [
  { label: 'Now', minutesAgo: 0 },
  { label: '15 min ago', minutesAgo: 15 },
  { label: '1 h ago', minutesAgo: 60 },
];

const SIP_DURATIONS_MIN = [0, 15, 30, 60, 120];

/** Includes `currentMinutes`, because an imported intake can have any duration. */
function getSipOptions(currentMinutes: number): Option<number>[] {
  return [...new Set([...SIP_DURATIONS_MIN, currentMinutes])].map((minutes) => {
    const duration = minutes % 60 === 0 ? `${minutes / 60} h` : `${minutes} min`;
    return { value: minutes, label: minutes === 0 ? 'At once' : duration };
  });
}

export const TimingFieldGroup = withFieldGroup({
  defaultValues: DEFAULT_TIMING,
  // An unchanged `storedTakenAt` is exempt from the time window.
  props: {} as { storedTakenAt?: Instant },
  render: function TimingFields({ group, storedTakenAt }) {
    const { clock } = useServices();
    const { uses24HourClock } = useFormatters();
    const now = useNow();

    function validateTime({ value }: { value: Instant | null }): { message: string } | undefined {
      const message =
        value === null || value === storedTakenAt
          ? undefined
          : validateIntakeTime(value, clock.now());
      return message === undefined ? undefined : { message };
    }

    function applyShortcut(minutesAgo: number): void {
      group.setFieldValue(
        'takenAt',
        minutesAgo === 0 ? null : clock.now() - minutesAgo * MINUTE_MS,
      );
    }

    return (
      <>
        <Column gap="sm">
          <group.AppField name="takenAt" validators={{ onChange: validateTime }}>
            {(field) => (
              <field.DateTimeField
                label="Time"
                mode="datetime"
                fallbackValue={now}
                uses24HourClock={uses24HourClock}
              />
            )}
          </group.AppField>
          <Row gap="sm" wraps>
            {TIME_SHORTCUTS.map(({ label, minutesAgo }) => (
              <Button
                key={label}
                label={label}
                variant="secondary"
                onPress={() => applyShortcut(minutesAgo)}
              />
            ))}
          </Row>
        </Column>
        <group.AppField name="sipMinutes">
          {(field) => (
            <SegmentedControl
              label="Sipped over"
              options={getSipOptions(field.state.value)}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </group.AppField>
      </>
    );
  },
});
