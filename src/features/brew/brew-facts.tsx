import type { ReactNode } from 'react';

import { computeWaterG, getAmountLabel } from '../../domain/brew/amounts';
import { formatGrams, formatRatio } from '../../domain/brew/format';
import type { Recipe } from '../../domain/brew/recipe-schema';
import type { BrewParameters } from '../../domain/brew/setup-schema';
import { useFormatters } from '../../state/use-formatters';
import { BrewerArt } from '../../ui/brewer-art';
import { Card } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';
import { Column, Fill, Row } from '../../ui/layout';

interface BrewFactsProps {
  recipe: Recipe;
  /** `undefined` while a typed value is invalid. */
  parameters: Pick<BrewParameters, 'doseG' | 'ratio' | 'tempC'> | undefined;
}

const NO_VALUE = '–';

export function BrewFacts({ recipe, parameters }: BrewFactsProps): ReactNode {
  const { formatTemperature } = useFormatters();
  return (
    <Card>
      <Row justify="center" wraps>
        <BrewerArt method={recipe.method} size={64} />
        <Fill minWidth={170}>
          <Column gap="xs">
            <FactRow label="Coffee" value={parameters ? formatGrams(parameters.doseG) : NO_VALUE} />
            <FactRow
              label={getAmountLabel(recipe)}
              value={parameters ? formatGrams(computeWaterG(recipe, parameters)) : NO_VALUE}
            />
            <FactRow label="Ratio" value={parameters ? formatRatio(parameters.ratio) : NO_VALUE} />
            <FactRow
              label="Temperature"
              value={parameters ? formatTemperature(parameters.tempC) : NO_VALUE}
            />
            <FactRow label="Grind" value={recipe.grind} />
          </Column>
        </Fill>
      </Row>
    </Card>
  );
}
