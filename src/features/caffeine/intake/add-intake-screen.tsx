import type { ReactNode } from 'react';

import { toSelection, type Selection } from './drink-picker';
import { IntakeForm } from './intake-form';
import { findCatalogueItem } from '../../../content/catalogue';
import type { ScreenParams, ScreenProps } from '../../../routes';
import { useLogDrink } from '../../../state/intakes';

function findSelection({
  drinkId,
  serving,
  decaf,
}: ScreenParams['AddIntake'] = {}): Selection | null {
  const item = drinkId === undefined ? undefined : findCatalogueItem(drinkId);
  if (!item) return null;
  const servingIndex = item.servings[Number(serving)] ? Number(serving) : item.defaultServingIndex;
  return toSelection({ item, servingIndex, isDecaf: decaf === 'true' });
}

export function AddIntakeScreen({ navigation, route }: ScreenProps<'AddIntake'>): ReactNode {
  const logDrink = useLogDrink();
  return (
    <IntakeForm
      key={route.params?.drinkId}
      initialSelection={findSelection(route.params)}
      onSave={logDrink}
      onClosed={() => navigation.navigate('Caffeine', { screen: 'Home', pop: true })}
    />
  );
}
