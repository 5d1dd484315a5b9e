import type { ReactNode } from 'react';

import type { BeanKind } from '../../../domain/brew/constants';
import { estimateCup } from '../../../domain/brew/cup-caffeine';
import { findFittingDoseG } from '../../../domain/brew/fitting-dose';
import { formatGrams } from '../../../domain/brew/format';
import type { Recipe } from '../../../domain/brew/recipe-schema';
import type { BrewParameters } from '../../../domain/brew/setup-schema';
import { assessDrinkNow } from '../../../domain/caffeine/advice';
import { formatMg } from '../../../domain/formatters';
import { useForecast } from '../../../state/forecast';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { FactRow } from '../../../ui/fact-row';
import { Column } from '../../../ui/layout';
import { VerdictLine } from '../../../ui/verdict-line';

interface CupEstimateProps {
  recipe: Recipe;
  parameters: BrewParameters;
  beanKind: BeanKind;
  onApply: (parameters: BrewParameters) => void;
}

/** The caffeine in this brew, what it would do tonight, and a smaller dose if that would fit. */
export function CupEstimate({
  recipe,
  parameters,
  beanKind,
  onApply,
}: CupEstimateProps): ReactNode {
  const forecast = useForecast();
  if (!forecast) return null;
  const { caffeineMg } = estimateCup(recipe, parameters, beanKind);
  const fittingDoseG = findFittingDoseG(recipe, parameters, beanKind, forecast);
  return (
    <Card>
      <Column gap="xs">
        <FactRow
          label={recipe.glassMl === null ? 'Caffeine' : 'A glass now'}
          value={`about ${formatMg(caffeineMg)}`}
        />
        <VerdictLine verdict={assessDrinkNow(forecast, caffeineMg)} />
      </Column>
      {fittingDoseG !== null && (
        <Button
          label={`Use ${formatGrams(fittingDoseG)}, which fits`}
          variant="secondary"
          onPress={() => onApply({ ...parameters, doseG: fittingDoseG })}
        />
      )}
    </Card>
  );
}
