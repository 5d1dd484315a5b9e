import { useState, type ReactNode } from 'react';

import { joinDetails } from '../../domain/formatters';
import { PRESETS, type Preset } from '../../domain/settings/presets';
import { useUpdateSettings } from '../../state/settings';
import { Dialog } from '../../ui/dialog';
import { ListRow } from '../../ui/list-row';

function describeValues({ halfLifeH, thresholdMg, dailyLimitMg }: Preset['values']): string {
  return joinDetails(
    halfLifeH !== undefined && `Half-life ${halfLifeH} h`,
    thresholdMg !== undefined && `Threshold ${thresholdMg} mg`,
    dailyLimitMg !== undefined && `${dailyLimitMg} mg a day`,
  );
}

export function PresetPicker(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const updateSettings = useUpdateSettings();

  function applyPreset({ values }: Preset): void {
    setIsOpen(false);
    updateSettings(values);
  }

  return (
    <>
      <ListRow
        title="Presets"
        detail="Not sure? Fill these in from research."
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title="Presets" onClose={() => setIsOpen(false)}>
          {PRESETS.map((preset) => (
            <ListRow
              key={preset.name}
              title={preset.name}
              detail={`${describeValues(preset.values)}. ${preset.source}`}
              onPress={() => applyPreset(preset)}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
