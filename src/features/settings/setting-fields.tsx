import { format } from 'date-fns/format';
import { useEffect, type ReactNode } from 'react';
import { z } from 'zod';

import { getBedtimeOnDay } from '../../domain/caffeine/night';
import { createNumberFieldSchema, type NumberFieldRules } from '../../domain/field-schemas';
import { useSettings } from '../../state/contexts';
import { useUpdateSettings } from '../../state/settings';
import { useFormatters } from '../../state/use-formatters';
import type { FieldProps } from '../../ui/field-frame';
import { useAppForm } from '../../ui/form/use-app-form';

/** A day with no clock change, on which to show a time that has no date. */
const REFERENCE_DAY = new Date(2000, 0, 1).getTime();

interface NumberSettingProps extends FieldProps {
  name: 'halfLifeH' | 'thresholdMg' | 'dailyLimitMg';
  rules: NumberFieldRules;
}

/** Each setting is a form of its own, submitted when left, so one error never blocks another. */
export function NumberSetting({ name, rules, ...field }: NumberSettingProps): ReactNode {
  const storedText = String(useSettings()[name]);
  const updateSettings = useUpdateSettings();
  const schema = z.object({ text: createNumberFieldSchema(rules) });
  const form = useAppForm({
    defaultValues: { text: storedText },
    validators: { onChange: schema },
    listeners: { onBlur: ({ formApi }) => formApi.handleSubmit() },
    onSubmit: ({ value }) => {
      if (value.text !== storedText) updateSettings({ [name]: schema.parse(value).text });
    },
  });
  useEffect(() => form.reset({ text: storedText }), [form, storedText]);

  return (
    <form.AppField name="text">{({ NumberField }) => <NumberField {...field} />}</form.AppField>
  );
}

export function BedtimeSetting(): ReactNode {
  const storedTime = getBedtimeOnDay(useSettings().bedtime, REFERENCE_DAY);
  const updateSettings = useUpdateSettings();
  const { uses24HourClock } = useFormatters();
  const form = useAppForm({
    defaultValues: { time: storedTime },
    validators: { onChange: z.object({ time: z.number('Enter a time') }) },
    listeners: { onBlur: ({ formApi }) => formApi.handleSubmit() },
    onSubmit: ({ value }) => {
      if (value.time !== storedTime) updateSettings({ bedtime: format(value.time, 'HH:mm') });
    },
  });
  useEffect(() => form.reset({ time: storedTime }), [form, storedTime]);

  return (
    <form.AppField name="time">
      {({ DateTimeField }) => (
        <DateTimeField label="Bedtime" mode="time" uses24HourClock={uses24HourClock} />
      )}
    </form.AppField>
  );
}
