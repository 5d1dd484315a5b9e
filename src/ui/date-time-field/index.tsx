import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { DateTimeFieldProps } from './props';
import { formatClockTime } from '../../domain/formatters';
import { Button } from '../button';
import { FieldFrame } from '../field-frame';
import { Row } from '../layout';

/** The platform's own picker: inline on iOS, and a dialog each for date and time on Android. */
export function DateTimeField({
  mode,
  value,
  uses24HourClock,
  onChange,
  onBlur,
  ...field
}: DateTimeFieldProps): ReactNode {
  const { theme } = useUnistyles();

  function handleValueChange(_event: unknown, date: Date): void {
    onChange(date.getTime());
    onBlur?.();
  }

  function renderAndroidButton(part: 'date' | 'time', label: string): ReactNode {
    return (
      <Button
        label={label}
        aria-label={`${field.label}: ${label}`}
        variant="secondary"
        onPress={() =>
          DateTimePickerAndroid.open({
            mode: part,
            value: new Date(value),
            is24Hour: uses24HourClock,
            onValueChange: handleValueChange,
          })
        }
      />
    );
  }

  return (
    <FieldFrame {...field}>
      <Row gap="sm" wraps>
        {Platform.OS === 'android' ? (
          <>
            {mode !== 'time' && renderAndroidButton('date', format(value, 'EEE d MMM yyyy'))}
            {mode !== 'date' &&
              renderAndroidButton('time', formatClockTime(value, uses24HourClock))}
          </>
        ) : (
          <DateTimePicker
            accentColor={theme.colors.accent}
            accessibilityLabel={field.label}
            display="compact"
            mode={mode}
            onValueChange={handleValueChange}
            themeVariant={theme.isDark ? 'dark' : 'light'}
            value={new Date(value)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
