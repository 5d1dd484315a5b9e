import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Fill } from './layout';
import { Caption, Text } from './text';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch: one large target, and one stop for a screen reader. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Fill>
        <Text>{label}</Text>
        {hint !== undefined && <Caption>{hint}</Caption>}
      </Fill>
      <View style={styles.track(value)}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: theme.space.md,
    minHeight: theme.touchTarget,
  },
  track: (isOn: boolean) => ({
    alignItems: isOn ? 'flex-end' : 'flex-start',
    backgroundColor: isOn ? theme.colors.accent : theme.colors.outline,
    borderRadius: theme.radius.pill,
    padding: 3,
    width: 50,
  }),
  thumb: {
    backgroundColor: theme.colors.card,
    borderRadius: theme.radius.pill,
    height: 24,
    width: 24,
  },
}));
