import { useNavigation } from '@react-navigation/native';
import { useSelector } from '@tanstack/react-form';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { AmountFields } from './amount-fields';
import { CupEstimate } from './cup-estimate';
import { RecipeSelect } from './recipe-select';
import { getMethod } from '../../../content/methods';
import { findRecipe } from '../../../content/recipes';
import { computeWaterG } from '../../../domain/brew/amounts';
import { createSetupFieldsSchema, toSetupFields } from '../../../domain/brew/brew-fields';
import { NO_BEAN_ID } from '../../../domain/brew/constants';
import { formatGrams } from '../../../domain/brew/format';
import type { Recipe } from '../../../domain/brew/recipe-schema';
import type { BrewSession } from '../../../domain/brew/session-schema';
import type { BrewParameters } from '../../../domain/brew/setup-schema';
import { joinDetails } from '../../../domain/formatters';
import type { Navigation } from '../../../routes';
import { useBean } from '../../../state/beans';
import { useSettings } from '../../../state/contexts';
import { useSaveBrewSetup } from '../../../state/recipes';
import { useStartBrew } from '../../../state/use-start-brew';
import { Button } from '../../../ui/button';
import { Disclosure } from '../../../ui/disclosure';
import { useAppForm } from '../../../ui/form/use-app-form';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Caption } from '../../../ui/text';
import { BeanSelect } from '../bean-select';
import { BrewFacts } from '../brew-facts';
import { CoachNotice } from '../coach-notice';
import { TipCard } from '../tip-card';

interface SetupFormProps {
  recipe: Recipe;
  /** The recipe's recent sessions, newest first. */
  history: readonly BrewSession[];
  initialParameters: BrewParameters;
}

export function SetupForm({ recipe, history, initialParameters }: SetupFormProps): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { tempUnit } = useSettings();
  const startBrew = useStartBrew();
  const saveSetup = useSaveBrewSetup(recipe.id);
  const method = recipe.method === 'other' ? null : getMethod(recipe.method);
  const isUserRecipe = !findRecipe(recipe.id);

  const schema = createSetupFieldsSchema(recipe, tempUnit);
  const [defaultValues] = useState(() => toSetupFields(recipe, initialParameters, tempUnit));
  const form = useAppForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: { onChange: schema },
    onSubmit: async ({ value }) => {
      const brewId = await startBrew({ recipe, parameters: schema.parse(value), countsIn: false });
      if (brewId) navigation.navigate('BrewGuide', { brewId });
    },
  });
  const values = useSelector(form.store, (state) => state.values);
  const { data: parameters, error } = schema.safeParse(values);
  const bean = useBean(values.beanId) ?? null;

  const rememberParameters = useEffectEvent(() => parameters && saveSetup(parameters));
  useEffect(() => {
    if (values !== defaultValues) rememberParameters();
  }, [defaultValues, values]);

  function applyParameters(nextParameters: BrewParameters): void {
    form.reset(toSetupFields(recipe, nextParameters, tempUnit), { keepDefaultValues: true });
  }

  return (
    <form.AppForm>
      <Screen
        title={method?.name ?? recipe.brewer}
        onBack={navigation.goBack}
        footer={<form.SubmitButton label="Start guide" />}
      >
        <RecipeSelect recipe={recipe} />
        <AmountFields form={form} recipe={recipe} />
        {parameters && <CapacityNotice recipe={recipe} parameters={parameters} />}
        {parameters && (
          <CoachNotice
            recipe={recipe}
            history={history}
            beanId={bean?.id ?? NO_BEAN_ID}
            setup={{ parameters, onApply: applyParameters }}
          />
        )}
        <BrewFacts recipe={recipe} parameters={parameters} />
        {parameters && (
          <CupEstimate
            recipe={recipe}
            parameters={parameters}
            beanKind={bean?.kind ?? 'arabica'}
            onApply={applyParameters}
          />
        )}
        <TipCard topicId={method ? method.topicIds[0] : 'ratios'} />
        <Disclosure
          title="Bean, grinder and temperature"
          detail={joinDetails(
            bean?.name,
            values.grinderSetting && `grinder ${values.grinderSetting}`,
          )}
          isForcedOpen={error?.issues.some(
            ({ path }) => path[0] === 'grinderSetting' || path[0] === 'temperature',
          )}
        >
          <BeanSelect
            selectedBean={bean}
            onChange={(nextBean) => form.setFieldValue('beanId', nextBean?.id ?? null)}
          />
          <form.AppField name="grinderSetting">
            {(field) => (
              <field.NumberField label="Grinder setting" hint="In clicks. Lower is finer." />
            )}
          </form.AppField>
          <form.AppField name="temperature">
            {(field) => (
              <field.NumberField label={`Temperature (°${tempUnit})`} placeholder="Room temp" />
            )}
          </form.AppField>
        </Disclosure>
        {isUserRecipe && (
          <Button
            label="Edit recipe"
            variant="secondary"
            onPress={() => navigation.navigate('RecipeEditor', { recipeId: recipe.id })}
          />
        )}
        <Button
          label="Copy and edit"
          variant="secondary"
          onPress={() => navigation.navigate('RecipeEditor', { copyOf: recipe.id })}
        />
        {recipe.credit !== null && <Caption align="center">{recipe.credit}</Caption>}
      </Screen>
    </form.AppForm>
  );
}

function CapacityNotice({
  recipe,
  parameters,
}: {
  recipe: Recipe;
  parameters: BrewParameters;
}): ReactNode {
  const { capacityG } = recipe;
  if (capacityG === null || computeWaterG(recipe, parameters) <= capacityG) return null;
  return (
    <Notice
      icon={Info}
      title={`This brewer holds about ${formatGrams(capacityG)}`}
      detail="Fill it, and add the rest of the water to your cup afterwards."
    />
  );
}
