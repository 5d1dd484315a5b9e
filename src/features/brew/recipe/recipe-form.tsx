import { useNavigation } from '@react-navigation/native';
import { useSelector } from '@tanstack/react-form';
import { range } from 'es-toolkit/math/range';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { StepFields } from './step-fields';
import { METHODS } from '../../../content/methods';
import { findRecipe } from '../../../content/recipes';
import { GRINDS } from '../../../domain/brew/constants';
import {
  BLANK_STEP,
  createRecipeFieldsSchema,
  MAX_STEP_COUNT,
  toRecipeDraft,
  toRecipeFields,
} from '../../../domain/brew/recipe-fields';
import type { Recipe } from '../../../domain/brew/recipe-schema';
import type { Navigation } from '../../../routes';
import { useInitialSettings } from '../../../state/contexts';
import { useFeedback } from '../../../state/feedback';
import { useSaveRecipe } from '../../../state/recipes';
import { useDeleteRecord } from '../../../state/use-delete-record';
import { useDiscardGuard } from '../../../state/use-discard-guard';
import { Button, IconButton } from '../../../ui/button';
import { toOptions, type Option } from '../../../ui/choice';
import { useAppForm } from '../../../ui/form/use-app-form';
import { Fill, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { SelectField } from '../../../ui/select-field';

const METHOD_OPTIONS: Option<Recipe['method']>[] = [
  ...METHODS.map(({ id, name }) => ({ value: id, label: name })),
  { value: 'other', label: 'Other' },
];

interface RecipeFormProps {
  /** The recipe to start from, or `null` for a blank one. */
  original: Recipe | null;
  /** The user's recipe to overwrite. Without it, saving adds a recipe. */
  recipeId?: string;
}

export function RecipeForm({ original, recipeId }: RecipeFormProps): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { showToast } = useFeedback();
  const saveRecipe = useSaveRecipe();
  const deleteRecipe = useDeleteRecord('recipes', 'Recipe deleted');
  const { tempUnit } = useInitialSettings();
  const schema = createRecipeFieldsSchema(tempUnit);

  const form = useAppForm({
    defaultValues: toRecipeFields(original, tempUnit),
    canSubmitWhenInvalid: true,
    validators: { onChange: schema },
    // The form is long, so the field at fault may be out of view.
    onSubmitInvalid: () => showToast({ message: 'Check the marked fields' }),
    onSubmit: async ({ value }) => {
      const template = value.method === original?.method ? original : findRecipe(value.method);
      const savedId = await saveRecipe(recipeId, toRecipeDraft(schema.parse(value), template));
      if (savedId === undefined) return;
      closeScreen();
      navigation.navigate('BrewSetup', { recipeId: savedId });
    },
  });
  const stepCount = useSelector(form.store, (state) => state.values.steps.length);
  const closeScreen = useDiscardGuard(useSelector(form.store, (state) => state.isDirty));

  return (
    <form.AppForm>
      <Screen
        title={recipeId === undefined ? 'New recipe' : 'Edit recipe'}
        onBack={navigation.goBack}
        actions={
          recipeId !== undefined && (
            <IconButton label="Delete" icon={Trash} onPress={() => deleteRecipe(recipeId)} />
          )
        }
        footer={<form.SubmitButton label="Save" />}
      >
        <form.AppField name="name">{(field) => <field.TextField label="Name" />}</form.AppField>
        <form.AppField name="brewer">
          {(field) => <field.TextField label="Brewer" placeholder="Moka pot" />}
        </form.AppField>
        <Row align="flex-start" wraps>
          <Fill minWidth={130}>
            <form.Field name="method">
              {(field) => (
                <SelectField
                  label="Method"
                  options={METHOD_OPTIONS}
                  value={field.state.value}
                  onChange={field.handleChange}
                />
              )}
            </form.Field>
          </Fill>
          <Fill minWidth={130}>
            <form.Field name="grind">
              {(field) => (
                <SelectField
                  label="Grind"
                  options={toOptions(GRINDS)}
                  value={field.state.value}
                  onChange={field.handleChange}
                />
              )}
            </form.Field>
          </Fill>
          <Fill minWidth={130}>
            <form.AppField name="doseG">
              {(field) => <field.NumberField label="Dose (g)" />}
            </form.AppField>
          </Fill>
          <Fill minWidth={130}>
            <form.AppField name="ratio">
              {(field) => <field.NumberField label="Ratio (1 to …)" />}
            </form.AppField>
          </Fill>
          <Fill minWidth={130}>
            <form.AppField name="temperature">
              {(field) => (
                <field.NumberField label={`Temperature (°${tempUnit})`} placeholder="Room temp" />
              )}
            </form.AppField>
          </Fill>
        </Row>
        {range(stepCount).map((index) => (
          <StepFields key={index} form={form} index={index} stepCount={stepCount} />
        ))}
        <Button
          label="Add a step"
          icon={Plus}
          variant="secondary"
          disabled={stepCount >= MAX_STEP_COUNT}
          onPress={() => form.pushFieldValue('steps', BLANK_STEP)}
        />
      </Screen>
    </form.AppForm>
  );
}
