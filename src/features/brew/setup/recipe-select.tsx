import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { ReactNode } from 'react';

import { RECIPES } from '../../../content/recipes';
import type { Recipe } from '../../../domain/brew/recipe-schema';
import type { ScreenProps } from '../../../routes';
import { useUserRecipePages } from '../../../state/recipes';
import { SelectField } from '../../../ui/select-field';

/** Switches Setup to another recipe of the same method. */
export function RecipeSelect({ recipe }: { recipe: Recipe }): ReactNode {
  const navigation = useNavigation<ScreenProps<'BrewSetup'>['navigation']>();
  const userRecipes = useUserRecipePages().records ?? [];
  const options = uniqBy([...RECIPES, ...userRecipes, recipe], ({ id }) => id)
    .filter(({ method }) => method === recipe.method)
    .map(({ id, name, summary, brewer }) => ({
      value: id,
      label: name,
      detail: summary || brewer,
    }));
  return (
    <SelectField
      label="Recipe"
      options={options}
      value={recipe.id}
      onChange={(recipeId) => navigation.setParams({ recipeId })}
    />
  );
}
