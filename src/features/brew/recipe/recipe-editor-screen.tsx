import type { ReactNode } from 'react';

import { RecipeForm } from './recipe-form';
import { findRecipe } from '../../../content/recipes';
import type { ScreenProps } from '../../../routes';
import { useRecipe } from '../../../state/recipes';
import { RecordGate } from '../../../ui/record-gate';

/** Edits the user's recipe `recipeId`, copies any recipe `copyOf`, or starts a blank one. */
export function RecipeEditorScreen({ navigation, route }: ScreenProps<'RecipeEditor'>): ReactNode {
  const { recipeId, copyOf } = route.params ?? {};
  const originalId = recipeId ?? copyOf;
  const original = useRecipe(originalId ?? null);
  if (originalId === undefined) return <RecipeForm original={null} />;
  return (
    <RecordGate record={original} onBack={navigation.goBack}>
      {(recipe) =>
        recipeId !== undefined && !findRecipe(recipeId) ? (
          <RecipeForm original={recipe} recipeId={recipeId} />
        ) : (
          <RecipeForm original={{ ...recipe, name: `${recipe.name} (copy)` }} />
        )
      }
    </RecordGate>
  );
}
