import type { ReactNode } from 'react';

import { SetupForm } from './setup-form';
import { getDefaultParameters } from '../../../domain/brew/brew-fields';
import type { Recipe } from '../../../domain/brew/recipe-schema';
import type { Instant } from '../../../domain/time';
import type { ScreenProps } from '../../../routes';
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
  if (storedSetup === undefined) return null;
  // Editing a recipe outdates the values remembered for it.
  const isCurrent = storedSetup !== null && storedSetup.updatedAt >= (recipe.updatedAt ?? 0);
  return (
    <SetupForm
      key={`${recipe.updatedAt} ${tempUnit}`}
      recipe={recipe}
      initialParameters={isCurrent ? storedSetup : getDefaultParameters(recipe)}
    />
  );
}
