import { createFormHook } from '@tanstack/react-form';

import {
  BoundDateTimeField,
  BoundDurationField,
  BoundNumberField,
  BoundStepperField,
  BoundTextField,
  SubmitButton,
} from './bound-fields';
import { fieldContext, formContext } from './contexts';

/** TanStack Form with the app's fields attached: `<field.NumberField label="Dose (g)" />`. */
export const { useAppForm, withFieldGroup, withForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    DateTimeField: BoundDateTimeField,
    DurationField: BoundDurationField,
    NumberField: BoundNumberField,
    StepperField: BoundStepperField,
    TextField: BoundTextField,
  },
  formComponents: { SubmitButton },
});
