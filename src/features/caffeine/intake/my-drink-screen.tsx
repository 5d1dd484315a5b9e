import { useSelector } from '@tanstack/react-form';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { PORTION_FIELD_NAMES, PortionFieldGroup } from './portion-fields';
import {
  createPortionFieldsSchema,
  toPortionFields,
} from '../../../domain/caffeine/portion-fields';
import type { MyDrink } from '../../../domain/caffeine/schema';
import type { ScreenProps } from '../../../routes';
import { useInitialSettings } from '../../../state/contexts';
import { useMyDrink, useUpdateMyDrink } from '../../../state/my-drinks';
import { useDeleteRecord } from '../../../state/use-delete-record';
import { useDiscardGuard } from '../../../state/use-discard-guard';
import { IconButton } from '../../../ui/button';
import { useAppForm } from '../../../ui/form/use-app-form';
import { RecordGate } from '../../../ui/record-gate';
import { Screen } from '../../../ui/screen';
import { Caption } from '../../../ui/text';

export function MyDrinkScreen({ navigation, route }: ScreenProps<'MyDrink'>): ReactNode {
  return (
    <RecordGate record={useMyDrink(route.params.myDrinkId)} onBack={navigation.goBack}>
      {(drink) => <MyDrinkForm drink={drink} onBack={navigation.goBack} />}
    </RecordGate>
  );
}

function MyDrinkForm({ drink, onBack }: { drink: MyDrink; onBack: () => void }): ReactNode {
  const { volumeUnit } = useInitialSettings();
  const updateMyDrink = useUpdateMyDrink();
  const deleteMyDrink = useDeleteRecord('myDrinks', 'Removed from my drinks');
  const schema = createPortionFieldsSchema(volumeUnit, drink);
  const form = useAppForm({
    defaultValues: toPortionFields(drink, volumeUnit),
    validators: { onChange: schema },
    onSubmit: async ({ value }) => {
      if (await updateMyDrink(drink.id, schema.parse(value))) closeScreen();
    },
  });
  const closeScreen = useDiscardGuard(useSelector(form.store, (state) => !state.isDefaultValue));

  return (
    <form.AppForm>
      <Screen
        title="My drink"
        onBack={onBack}
        actions={<IconButton label="Delete" icon={Trash} onPress={() => deleteMyDrink(drink.id)} />}
        footer={<form.SubmitButton label="Save" />}
      >
        <PortionFieldGroup form={form} fields={PORTION_FIELD_NAMES} volumeUnit={volumeUnit} />
        <Caption>Drinks you have already logged stay as they are.</Caption>
      </Screen>
    </form.AppForm>
  );
}
