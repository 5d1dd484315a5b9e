import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { DateTimeFieldProps } from './props';
import type { Instant } from '../../domain/time';
import { FieldFrame, fieldStyles } from '../field-frame';

// `prefix` and `suffix` complete the input's value to a date-time, which `Date` reads as local.
const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd', prefix: '', suffix: 'T12:00' },
  time: { type: 'time', pattern: 'HH:mm', prefix: '2000-01-01T', suffix: '' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", prefix: '', suffix: '' },
};

export function DateTimeField({
  mode,
  value,
  onChange,
  onBlur,
  label,
  hint,
  error,
}: DateTimeFieldProps): ReactNode {
  const { theme } = useUnistyles();
  const { type, pattern, prefix, suffix } = INPUTS[mode];

  function parseValue(text: string): Instant {
    return text ? new Date(prefix + text + suffix).getTime() : NaN;
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={fieldStyles.box(error !== undefined)}>
        <input
          aria-invalid={error !== undefined}
          aria-label={label}
          onBlur={onBlur}
          onChange={(event) => onChange(parseValue(event.target.value))}
          style={{
            background: 'none',
            border: 0,
            borderRadius: theme.radius.control,
            color: theme.colors.text,
            colorScheme: theme.isDark ? 'dark' : 'light',
            flex: 1,
            // The input cannot wrap, so the window's width caps its text size.
            font: 'min(1.0625rem, 5.2vw) system-ui, sans-serif',
            minHeight: theme.touchTarget,
            minWidth: 0,
            padding: `0 ${theme.space.md}px`,
          }}
          type={type}
          value={Number.isNaN(value) ? '' : format(value, pattern)}
        />
      </View>
    </FieldFrame>
  );
}
