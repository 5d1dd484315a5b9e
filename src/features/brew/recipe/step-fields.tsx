import { useSelector } from '@tanstack/react-form';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';

import { formatGrams, parseRatio } from '../../../domain/brew/format';
import type { RecipeFields } from '../../../domain/brew/recipe-fields';
import { parseAmount, parseDecimal } from '../../../domain/number-text';
import { IconButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { withForm } from '../../../ui/form/use-app-form';
import { Fill, Row } from '../../../ui/layout';
import { SwitchRow } from '../../../ui/switch-row';
import { Heading } from '../../../ui/text';

function describeStepWeight({ doseG, ratio, steps }: RecipeFields, index: number): string {
  const totalG = (parseAmount(doseG) ?? 0) * (parseRatio(ratio) ?? 0);
  const percent = parseDecimal(steps[index]?.waterPercent ?? '') ?? 0;
  return `${Math.round((totalG * percent) / 100)} of ${formatGrams(Math.round(totalG))}`;
}

export const StepFields = withForm({
  defaultValues: {} as RecipeFields,
  props: {} as { index: number; stepCount: number },
  render: function StepFields({ form, index, stepCount }) {
    const weightHint = useSelector(form.store, (state) => describeStepWeight(state.values, index));
    const stepName = `step ${index + 1}`;
    return (
      <Card>
        <Row gap="none" justify="space-between" wraps>
          <Heading>Step {index + 1}</Heading>
          <Row gap="none">
            <IconButton
              label={`Move ${stepName} up`}
              icon={ArrowUp}
              disabled={index === 0}
              onPress={() => form.swapFieldValues('steps', index, index - 1)}
            />
            <IconButton
              label={`Move ${stepName} down`}
              icon={ArrowDown}
              disabled={index === stepCount - 1}
              onPress={() => form.swapFieldValues('steps', index, index + 1)}
            />
            <IconButton
              label={`Remove ${stepName}`}
              icon={Trash}
              disabled={stepCount === 1}
              onPress={() => form.removeFieldValue('steps', index)}
            />
          </Row>
        </Row>
        <form.AppField name={`steps[${index}].title`}>
          {(field) => <field.TextField label="Title" aria-label={`Title of ${stepName}`} />}
        </form.AppField>
        <form.AppField name={`steps[${index}].text`}>
          {(field) => (
            <field.TextField
              label="Instruction"
              aria-label={`Instruction of ${stepName}`}
              placeholder="Optional"
              multiline
            />
          )}
        </form.AppField>
        <Row align="flex-start" wraps>
          <Fill minWidth={110}>
            <form.AppField name={`steps[${index}].duration`}>
              {(field) => (
                <field.DurationField
                  label="Time"
                  aria-label={`Time of ${stepName}`}
                  hint="45, 1:30 or 12 h"
                />
              )}
            </form.AppField>
          </Fill>
          <Fill minWidth={110}>
            <form.AppField name={`steps[${index}].waterPercent`}>
              {(field) => (
                <field.NumberField
                  label="Water so far (%)"
                  aria-label={`Water so far (%) of ${stepName}`}
                  hint={weightHint}
                />
              )}
            </form.AppField>
          </Fill>
        </Row>
        <form.Field name={`steps[${index}].waitsForTap`}>
          {(field) => (
            <SwitchRow
              label="Wait for a tap"
              hint="Counts up and records the real time."
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
      </Card>
    );
  },
});
