import type { ReactNode } from 'react';

import { SetupForm } from './setup-form';
import { getInitialParameters } from '../../../domain/brew/initial-parameters';
import type { Recipe } from '../../../domain/brew/recipe-schema';
import type { Instant } from '../../../domain/time';
import type { ScreenProps } from '../../../routes';
import { useRecipeHistory } from '../../../state/brew-sessions';
import { useSettings } from '../../../state/contexts';
import { useBrewSetup, useRecipe } from '../../../state/recipes';
import { RecordGate } from '../../../ui/record-gate';

export function SetupScreen({ navigation, route }: ScreenProps<'BrewSetup'>): ReactNode {
  return (
    <RecordGate record={useRecipe(route.params.recipeId)} onBack={navigation.goBack}>
      {(recipe) => <RememberedSetup recipe={recipe} />}
    </RecordGate>
  );
}

function RememberedSetup({ recipe }: { recipe: Recipe & { updatedAt?: Instant } }): ReactNode {
  const storedSetup = useBrewSetup(recipe.id);
  const { tempUnit } = useSettings();
  const history = useRecipeHistory(recipe.id);
  if (storedSetup === undefined || !history) return null;
  const [latestSession] = history;
  // The form starts afresh when something outside it changes its initial values.
  const formKey = [
    recipe.updatedAt,
    tempUnit,
    latestSession?.beanId,
    latestSession?.grinderSetting,
  ].join();
  return (
    <SetupForm
      key={formKey}
      recipe={recipe}
      history={history}
      initialParameters={getInitialParameters(recipe, storedSetup, latestSession)}
    />
  );
}
