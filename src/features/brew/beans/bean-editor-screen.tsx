import { useNavigation } from '@react-navigation/native';
import { useSelector } from '@tanstack/react-form';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { createBeanFieldsSchema, toBeanFields } from '../../../domain/brew/bean-fields';
import { BEAN_KINDS } from '../../../domain/brew/constants';
import type { Bean } from '../../../domain/brew/session-schema';
import type { ScreenProps } from '../../../routes';
import { useBean, useSaveBean } from '../../../state/beans';
import { useDeleteRecord } from '../../../state/use-delete-record';
import { useDiscardGuard } from '../../../state/use-discard-guard';
import { useFormatters } from '../../../state/use-formatters';
import { useToday } from '../../../state/use-now';
import { IconButton } from '../../../ui/button';
import { SegmentedControl, toOptions } from '../../../ui/choice';
import { useAppForm } from '../../../ui/form/use-app-form';
import { RecordGate } from '../../../ui/record-gate';
import { Screen } from '../../../ui/screen';
import { SwitchRow } from '../../../ui/switch-row';

export function BeanEditorScreen({ navigation, route }: ScreenProps<'BeanEditor'>): ReactNode {
  const beanId = route.params?.beanId ?? null;
  const storedBean = useBean(beanId);
  if (beanId === null) return <BeanForm bean={null} />;
  return (
    <RecordGate record={storedBean} onBack={navigation.goBack}>
      {(bean) => <BeanForm bean={bean} />}
    </RecordGate>
  );
}

function BeanForm({ bean }: { bean: Bean | null }): ReactNode {
  const navigation = useNavigation();
  const { uses24HourClock } = useFormatters();
  const today = useToday();
  const saveBean = useSaveBean();
  const deleteBean = useDeleteRecord('beans', 'Bean deleted');
  const schema = createBeanFieldsSchema(today);
  const form = useAppForm({
    defaultValues: toBeanFields(bean),
    canSubmitWhenInvalid: true,
    validators: { onChange: schema },
    onSubmit: async ({ value }) => {
      if (await saveBean(bean?.id, schema.parse(value))) closeScreen();
    },
  });
  const closeScreen = useDiscardGuard(useSelector(form.store, (state) => !state.isDefaultValue));

  return (
    <form.AppForm>
      <Screen
        title={bean ? 'Edit bean' : 'New bean'}
        onBack={navigation.goBack}
        actions={
          bean && <IconButton label="Delete" icon={Trash} onPress={() => deleteBean(bean.id)} />
        }
        footer={<form.SubmitButton label="Save" />}
      >
        <form.AppField name="name">{(field) => <field.TextField label="Name" />}</form.AppField>
        <form.AppField name="roaster">
          {(field) => <field.TextField label="Roaster" placeholder="Optional" />}
        </form.AppField>
        <form.Field name="kind">
          {(field) => (
            <SegmentedControl
              label="Kind"
              options={toOptions(BEAN_KINDS)}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
        <form.AppField name="bagWeightG">
          {(field) => (
            <field.NumberField
              label="Bag weight (g)"
              placeholder="Optional"
              hint="Each brew's dose is taken off this."
            />
          )}
        </form.AppField>
        <form.AppField name="roastDate">
          {(field) => (
            <>
              <SwitchRow
                label="I know when it was roasted"
                value={field.state.value !== null}
                onChange={(isKnown) => field.handleChange(isKnown ? today : null)}
              />
              {field.state.value !== null && (
                <field.DateTimeField
                  label="Roast date"
                  mode="date"
                  uses24HourClock={uses24HourClock}
                />
              )}
            </>
          )}
        </form.AppField>
      </Screen>
    </form.AppForm>
  );
}
