import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from './button';
import { Text } from './text';

interface ToastContent {
  message: string;
  onUndo?: () => void;
}

/** The toast that the `Screen` below should show. */
export const ToastContext = createContext<ToastContent | null>(null);

/** Floats at the bottom of its parent, which in a `Screen` is just above the main action. */
export function Toast(): ReactNode {
  const toast = use(ToastContext);
  if (!toast) return null;
  const { message, onUndo } = toast;
  return (
    <View pointerEvents="box-none" style={styles.toast}>
      <View key={message} pointerEvents="none" role="alert" style={styles.message}>
        <Text preset="label" color="background">
          {message}
        </Text>
      </View>
      {onUndo && <Button label="Undo" variant="secondary" onPress={onUndo} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  toast: {
    alignItems: 'center',
    backgroundColor: theme.colors.text,
    borderRadius: 30,
    bottom: theme.space.sm,
    flexDirection: 'row',
    left: theme.space.lg,
    padding: 6,
    position: 'absolute',
    right: theme.space.lg,
  },
  message: { flex: 1, paddingHorizontal: theme.space.lg, paddingVertical: theme.space.sm },
}));
