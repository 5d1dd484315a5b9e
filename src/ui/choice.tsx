import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { FieldFrame } from './field-frame';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
}

export interface ChoiceProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
}

/** Options labelled with their own values. */
export function toOptions<T extends string>(values: readonly T[]): Option<T>[] {
  return values.map((value) => ({ value, label: upperFirst(value) }));
}

/** A track of segments. With `switchesView` they are tabs, and `label` is only spoken. */
export function SegmentedControl<T>({
  label,
  options,
  value,
  onChange,
  switchesView,
}: ChoiceProps<T> & { switchesView?: boolean }): ReactNode {
  const track = (
    <View role={switchesView ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            {...(switchesView
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={styles.segment(isSelected)}
          >
            <OptionLabel option={option} isSelected={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
  return switchesView ? track : <FieldFrame label={label}>{track}</FieldFrame>;
}

/** Single choice among options whose number or width varies. */
export function ChipGroup<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactNode {
  return (
    <FieldFrame label={label}>
      <Row role="radiogroup" aria-label={label} gap="sm" align="stretch" wraps>
        {options.map((option) => (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.chip(option.value === value)}
          >
            <OptionLabel option={option} isSelected={option.value === value} />
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

function OptionLabel({
  option,
  isSelected,
}: {
  option: Option<unknown>;
  isSelected: boolean;
}): ReactNode {
  return (
    <>
      <Text preset="captionBold" color={isSelected ? 'onAccent' : 'text'} align="center">
        {option.label}
      </Text>
      {option.detail !== undefined && (
        <Text preset="caption" color={isSelected ? 'onAccent' : 'muted'} align="center">
          {option.detail}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    backgroundColor: theme.colors.accentTint,
    borderRadius: theme.radius.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  segment: (isSelected: boolean) => ({
    backgroundColor: isSelected ? theme.colors.accent : 'transparent',
    borderRadius: theme.radius.control,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: theme.touchTarget,
    minWidth: theme.touchTarget,
    paddingHorizontal: theme.space.sm,
  }),
  chip: (isSelected: boolean) => ({
    backgroundColor: isSelected ? theme.colors.accent : theme.colors.accentTint,
    borderRadius: theme.radius.control,
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: theme.touchTarget,
    padding: theme.space.sm,
  }),
}));
