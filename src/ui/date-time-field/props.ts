import type { Instant } from '../../domain/time';
import type { FieldProps } from '../field-frame';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time' | 'datetime';
  /** `NaN` while a browser's input is incomplete. */
  value: Instant;
  uses24HourClock: boolean;
  onChange: (value: Instant) => void;
  /** Called when editing ends: on leaving the input, or after each choice in a phone's picker. */
  onBlur?: () => void;
}
