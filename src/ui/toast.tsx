import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from './button';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface ToastProps {
  message: string;
  onUndo?: () => void;
}

// Clears the tab bar and a screen's footer, so the toast never covers Save.
const BOTTOM_OFFSET = 148;

export function Toast({ message, onUndo }: ToastProps): ReactNode {
  useAnnouncement(message);
  return (
    <View pointerEvents="box-none" style={styles.toast}>
      <View pointerEvents="none" role="alert" style={styles.message}>
        <Text preset="label" color="background">
          {message}
        </Text>
      </View>
      {onUndo && <Button label="Undo" variant="secondary" onPress={onUndo} />}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  toast: {
    alignItems: 'center',
    backgroundColor: theme.colors.text,
    borderRadius: 30,
    bottom: Math.max(runtime.insets.bottom, runtime.insets.ime) + BOTTOM_OFFSET,
    flexDirection: 'row',
    left: theme.space.lg,
    padding: 6,
    position: 'absolute',
    right: theme.space.lg,
  },
  message: { flex: 1, paddingHorizontal: theme.space.lg, paddingVertical: theme.space.sm },
}));
