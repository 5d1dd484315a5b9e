import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Caption, Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
}

/** A control's label above it, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Text preset="captionBold" color="muted">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Row role="alert" gap="xs">
          <Icon glyph={CircleAlert} color="warning" size={16} />
          <Caption color="warning">{error}</Caption>
        </Row>
      )}
      {error === undefined && hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create((theme) => ({
  box: (hasError: boolean) => ({
    alignItems: 'center',
    backgroundColor: theme.colors.card,
    borderColor: hasError ? theme.colors.warning : theme.colors.outline,
    borderRadius: theme.radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: theme.touchTarget,
  }),
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
  },
}));
