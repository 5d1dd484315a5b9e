import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { SpaceName } from './theme';

interface StackProps extends Omit<ViewProps, 'style'> {
  gap?: SpaceName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
}

export function Column({
  gap = 'md',
  align = 'stretch',
  justify = 'flex-start',
  ...props
}: StackProps): ReactNode {
  return <View style={styles.column(gap, align, justify)} {...props} />;
}

export function Row({
  gap = 'md',
  align = 'center',
  justify = 'flex-start',
  wraps = false,
  ...props
}: StackProps & { wraps?: boolean }): ReactNode {
  return <View style={styles.row(gap, align, justify, wraps)} {...props} />;
}

interface FillProps {
  children?: ReactNode;
  /** In a wrapping `Row`, the width below which this moves to a line of its own. Scales with text. */
  minWidth?: number;
}

/** Takes the space that its siblings in a `Row` leave. */
export function Fill({ children, minWidth = 0 }: FillProps): ReactNode {
  return <View style={styles.fill(minWidth)}>{children}</View>;
}

const styles = StyleSheet.create((theme, runtime) => ({
  column: (
    gap: SpaceName,
    alignItems: StackProps['align'],
    justifyContent: StackProps['justify'],
  ) => ({
    alignItems,
    gap: theme.space[gap],
    justifyContent,
  }),
  row: (
    gap: SpaceName,
    alignItems: StackProps['align'],
    justifyContent: StackProps['justify'],
    wraps: boolean,
  ) => ({
    alignItems,
    flexDirection: 'row',
    flexWrap: wraps ? 'wrap' : 'nowrap',
    gap: theme.space[gap],
    justifyContent,
    maxWidth: '100%',
  }),
  fill: (minWidth: number) => ({
    flexBasis: minWidth * runtime.fontScale,
    flexGrow: 1,
    flexShrink: 1,
    _web: { flexBasis: `${minWidth / 16}rem` },
  }),
}));
