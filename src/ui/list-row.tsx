import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from './icon';
import { Fill } from './layout';
import { Caption, Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** A chevron when omitted. */
  trailing?: ReactNode;
}

export function ListRow({ title, detail, leading, trailing, ...props }: ListRowProps): ReactNode {
  return (
    <Touchable style={styles.row} {...props}>
      {leading}
      <Fill>
        <Text preset="label">{title}</Text>
        {Boolean(detail) && <Caption>{detail}</Caption>}
      </Fill>
      {trailing ?? <Icon glyph={ChevronRight} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: theme.space.md,
    minHeight: theme.touchTarget,
    paddingVertical: theme.space.sm,
  },
}));
