import { useSelector, type AnyFieldMeta, type StandardSchemaV1Issue } from '@tanstack/react-form';
import { clamp } from 'es-toolkit/math/clamp';
import { round } from 'es-toolkit/math/round';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useFieldContext, useFormContext } from './contexts';
import { parseDecimal } from '../../domain/number-text';
import type { Instant } from '../../domain/time';
import { Button, IconButton, type ButtonProps } from '../button';
import { DateTimeField } from '../date-time-field';
import type { DateTimeFieldProps } from '../date-time-field/props';
import { TextField, type TextFieldProps } from '../text-field';

interface FieldBinding<T> {
  value: T;
  error: string | undefined;
  onChange: (value: T) => void;
  onBlur: () => void;
}

/** An error shows once its field was edited or the form was submitted. */
function getVisibleError(meta: AnyFieldMeta | undefined): string | undefined {
  const issues: (StandardSchemaV1Issue | undefined)[] = meta?.isTouched ? meta.errors : [];
  return issues[0]?.message;
}

function useFieldBinding<T>(): FieldBinding<T> {
  const field = useFieldContext<T>();
  return {
    value: useSelector(field.store, (state) => state.value),
    error: useSelector(field.store, (state) => getVisibleError(state.meta)),
    onChange: field.handleChange,
    onBlur: field.handleBlur,
  };
}

export function BoundTextField(props: TextFieldProps): ReactNode {
  const { onChange, ...binding } = useFieldBinding<string>();
  return <TextField {...binding} onChangeText={onChange} {...props} />;
}

export function BoundNumberField(props: TextFieldProps): ReactNode {
  return <BoundTextField inputMode="decimal" {...props} />;
}

/** A number pad has no colon, so this uses a keyboard that does. */
export function BoundDurationField(props: TextFieldProps): ReactNode {
  return <BoundTextField autoCorrect={false} keyboardType="numbers-and-punctuation" {...props} />;
}

interface StepperFieldProps extends TextFieldProps {
  /** Completes the buttons' names: "Increase dose". */
  noun: string;
  step: number;
  min: number;
  max: number;
}

export function BoundStepperField({
  noun,
  step,
  min,
  max,
  ...props
}: StepperFieldProps): ReactNode {
  const { value: text, onChange } = useFieldBinding<string>();
  const value = parseDecimal(text) ?? min;

  function stepTo(nextValue: number): void {
    onChange(String(round(clamp(nextValue, min, max), 2)));
  }

  return (
    <BoundNumberField
      leading={
        <IconButton
          label={`Decrease ${noun}`}
          icon={Minus}
          disabled={value <= min}
          onPress={() => stepTo((Math.ceil(value / step) - 1) * step)}
        />
      }
      trailing={
        <IconButton
          label={`Increase ${noun}`}
          icon={Plus}
          disabled={value >= max}
          onPress={() => stepTo((Math.floor(value / step) + 1) * step)}
        />
      }
      {...props}
    />
  );
}

interface BoundDateTimeFieldProps extends Omit<DateTimeFieldProps, 'value' | 'onChange'> {
  /** Shown while the field's value is `null`. */
  fallbackValue?: Instant;
}

export function BoundDateTimeField({
  fallbackValue = NaN,
  ...props
}: BoundDateTimeFieldProps): ReactNode {
  const { value, ...binding } = useFieldBinding<Instant | null>();
  return <DateTimeField {...binding} value={value ?? fallbackValue} {...props} />;
}

/** Disabled exactly while an error is visible, so the reason is always on the screen. */
export function SubmitButton(props: Omit<ButtonProps, 'onPress'>): ReactNode {
  const form = useFormContext();
  const hasVisibleError = useSelector(form.store, (state) =>
    Object.values<AnyFieldMeta | undefined>(state.fieldMeta).some(getVisibleError),
  );
  return <Button disabled={hasVisibleError} onPress={() => void form.handleSubmit()} {...props} />;
}
