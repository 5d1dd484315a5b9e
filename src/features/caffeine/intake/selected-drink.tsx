import type { ReactNode } from 'react';

import { DrinkRow, toSelection, type Selection } from './drink-picker';
import type { ServingChoice } from '../../../domain/drinks/servings';
import { formatMg } from '../../../domain/formatters';
import { useFormatters } from '../../../state/use-formatters';
import { Card } from '../../../ui/card';
import { ChipGroup } from '../../../ui/choice';
import { SwitchRow } from '../../../ui/switch-row';
import { Text } from '../../../ui/text';

interface SelectedDrinkProps {
  selection: Selection;
  /** `null` returns to the picker. */
  onChange: (selection: Selection | null) => void;
}

export function SelectedDrink({
  selection: { drink, choice },
  onChange,
}: SelectedDrinkProps): ReactNode {
  return (
    <Card>
      <DrinkRow
        drink={drink}
        trailing={
          <Text preset="small" color="accent">
            Change
          </Text>
        }
        onPress={() => onChange(null)}
      />
      {choice && (
        <ServingOptions
          choice={choice}
          onChange={(nextChoice) => onChange(toSelection(nextChoice))}
        />
      )}
    </Card>
  );
}

function ServingOptions({
  choice,
  onChange,
}: {
  choice: ServingChoice;
  onChange: (choice: ServingChoice) => void;
}): ReactNode {
  const { formatVolume } = useFormatters();
  const { servings } = choice.item;
  const options = servings.map(({ label, volumeMl, caffeineMg }, index) => ({
    value: index,
    label,
    detail: volumeMl === null ? formatMg(caffeineMg) : formatVolume(volumeMl),
  }));
  return (
    <>
      {options.length > 1 && (
        <ChipGroup
          label="Serving"
          options={options}
          value={choice.servingIndex}
          onChange={(servingIndex) => onChange({ ...choice, servingIndex })}
        />
      )}
      {servings[choice.servingIndex]?.decafMg !== null && (
        <SwitchRow
          label="Decaf"
          value={choice.isDecaf}
          onChange={(isDecaf) => onChange({ ...choice, isDecaf })}
        />
      )}
    </>
  );
}
