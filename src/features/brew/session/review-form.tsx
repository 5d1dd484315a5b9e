import { useState, type ReactNode } from 'react';

import { RatingField } from './rating-field';
import { isYieldBased } from '../../../domain/brew/amounts';
import { STRENGTHS, TASTES } from '../../../domain/brew/constants';
import {
  parseValidReviewFields,
  reviewFieldsSchema,
  toReviewFields,
} from '../../../domain/brew/review-fields';
import { copyBean } from '../../../domain/brew/session';
import type { BrewSession } from '../../../domain/brew/session-schema';
import { useRecipeHistory, useUpdateSession } from '../../../state/brew-sessions';
import { Card } from '../../../ui/card';
import { SegmentedControl, toOptions } from '../../../ui/choice';
import { useAppForm } from '../../../ui/form/use-app-form';
import { Fill, Row } from '../../../ui/layout';
import { Screen, type ScreenLayoutProps } from '../../../ui/screen';
import { BeanSelect } from '../bean-select';
import { CoachNotice } from '../coach-notice';

interface ReviewFormProps extends Pick<ScreenLayoutProps, 'title' | 'onBack' | 'actions'> {
  session: BrewSession;
  onSaved: () => void;
  /** Shown above the fields. */
  children: ReactNode;
}

interface OptionalChoiceField<T> {
  state: { value: T | null };
  handleChange: (value: T | null) => void;
}

/** Every answer is optional, so choosing the selected one again clears it. */
function bindOptionalChoice<T>({ state, handleChange }: OptionalChoiceField<T>): {
  value: T | null;
  onChange: (value: T) => void;
} {
  return {
    value: state.value,
    onChange: (value) => handleChange(value === state.value ? null : value),
  };
}

/** A screen with everything that can be added to a session. Each valid change is stored at once. */
export function ReviewForm({ session, onSaved, children, ...screen }: ReviewFormProps): ReactNode {
  const { id, recipe, bean, beanId } = session;
  const updateSession = useUpdateSession(id);
  const history = useRecipeHistory(recipe.id, session.finishedAt + 1) ?? [];
  const [defaultValues] = useState(() => toReviewFields(session));
  const form = useAppForm({
    defaultValues,
    validators: { onChange: reviewFieldsSchema },
    listeners: {
      onChange: ({ formApi }) => updateSession(parseValidReviewFields(formApi.state.values)),
    },
    onSubmit: async ({ value }) => {
      if (await updateSession(reviewFieldsSchema.parse(value))) onSaved();
    },
  });

  return (
    <form.AppForm>
      <Screen {...screen} footer={<form.SubmitButton label="Save" />}>
        {children}
        <Card>
          <form.Field name="rating">
            {(field) => <RatingField {...bindOptionalChoice(field)} />}
          </form.Field>
          <form.Field name="taste">
            {(field) => (
              <SegmentedControl
                label="Taste"
                options={toOptions(TASTES)}
                {...bindOptionalChoice(field)}
              />
            )}
          </form.Field>
          <form.Field name="strength">
            {(field) => (
              <SegmentedControl
                label="Strength"
                options={toOptions(STRENGTHS)}
                {...bindOptionalChoice(field)}
              />
            )}
          </form.Field>
        </Card>
        <CoachNotice recipe={recipe} history={history} beanId={beanId} />
        <Card>
          <form.AppField name="note">
            {(field) => <field.TextField label="Note" multiline />}
          </form.AppField>
          <Row align="flex-start" wraps>
            <Fill minWidth={110}>
              <form.AppField name="grinderSetting">
                {(field) => <field.NumberField label="Grinder setting" />}
              </form.AppField>
            </Fill>
            <Fill minWidth={110}>
              <form.AppField name="brewSeconds">
                {(field) => (
                  <field.DurationField label={isYieldBased(recipe) ? 'Shot time' : 'Brew time'} />
                )}
              </form.AppField>
            </Fill>
          </Row>
          {isYieldBased(recipe) && (
            <form.AppField name="yieldG">
              {(field) => <field.NumberField label="Real yield (g)" />}
            </form.AppField>
          )}
          <BeanSelect
            selectedBean={bean && { id: beanId, name: bean.name }}
            onChange={(nextBean) => updateSession(copyBean(nextBean))}
          />
        </Card>
      </Screen>
    </form.AppForm>
  );
}
