import type { ReactNode } from 'react';

import type { ActiveBrew } from '../../../domain/brew/active-brew';
import {
  computeScaleReadingG,
  computeStepWaterG,
  getAmountLabel,
} from '../../../domain/brew/amounts';
import { formatGrams } from '../../../domain/brew/format';
import { Column, Row } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import type { ColorName } from '../../../ui/theme';

interface WeightTargetsProps {
  brew: ActiveBrew;
  stepIndex: number;
  elapsedMs: number;
}

/** The weight to reach in this step and, during a pour, what the scale should read right now. */
export function WeightTargets({
  brew: { recipe, parameters },
  stepIndex,
  elapsedMs,
}: WeightTargetsProps): ReactNode {
  const targetG = computeStepWaterG(recipe, parameters, stepIndex);
  const isPourStep = targetG > computeStepWaterG(recipe, parameters, stepIndex - 1);
  return (
    <Row justify="space-evenly" wraps>
      {targetG === 0 && <Weight label="Coffee" weightG={parameters.doseG} />}
      {isPourStep && (
        <Weight
          label="Scale now"
          weightG={computeScaleReadingG(recipe, parameters, stepIndex, elapsedMs)}
          color="accent"
        />
      )}
      <Weight label={`Target ${getAmountLabel(recipe).toLowerCase()}`} weightG={targetG} />
    </Row>
  );
}

function Weight({
  label,
  weightG,
  color,
}: {
  label: string;
  weightG: number;
  color?: ColorName;
}): ReactNode {
  return (
    <Column
      accessible
      role="img"
      aria-label={`${label}: ${formatGrams(weightG)}`}
      align="center"
      gap="none"
    >
      <Caption>{label}</Caption>
      <Text preset="figure" color={color}>
        {formatGrams(weightG)}
      </Text>
    </Column>
  );
}
