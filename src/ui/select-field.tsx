import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from './choice';
import { Dialog } from './dialog';
import { FieldFrame, fieldStyles } from './field-frame';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { Text } from './text';
import { Touchable } from './touchable';

/** Single choice among options too many or too long to show at once. */
export function SelectField<T extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? 'None';

  function selectValue(nextValue: T): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <FieldFrame label={label}>
      <Touchable
        aria-label={`${label}: ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        style={fieldStyles.box(false)}
      >
        <View style={fieldStyles.content}>
          <Text>{selectedLabel}</Text>
          <Icon glyph={ChevronDown} />
        </View>
      </Touchable>
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <ListRow
                key={option.value}
                role="radio"
                aria-checked={option.value === value}
                title={option.label}
                detail={option.detail}
                trailing={option.value === value && <Icon glyph={Check} />}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </FieldFrame>
  );
}
