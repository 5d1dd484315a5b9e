import type { ReactNode } from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from './button';
import { Heading } from './text';

interface DialogProps {
  title: string;
  closeLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet at the bottom of the screen, open for as long as it is rendered. */
export function Dialog({
  title,
  closeLabel = 'Cancel',
  onClose,
  children,
}: DialogProps): ReactNode {
  return (
    <Modal
      // On web the dialog gets its role and focus only after an animation ends.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      transparent
    >
      <View style={styles.scrim}>
        <View
          style={styles.dismissArea}
          onResponderRelease={onClose}
          onStartShouldSetResponder={() => true}
        />
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <Heading>{title}</Heading>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          <Button label={closeLabel} variant="plain" onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  scrim: { backgroundColor: theme.colors.scrim, flex: 1 },
  dismissArea: { flex: 1 },
  sheet: {
    alignSelf: 'center',
    backgroundColor: theme.colors.card,
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
    gap: theme.space.md,
    maxHeight: '88%',
    maxWidth: theme.columnWidth,
    paddingBottom: runtime.insets.bottom + theme.space.md,
    paddingHorizontal: theme.space.xl,
    paddingTop: theme.space.xl,
    width: '100%',
  },
  content: { gap: theme.space.md },
}));
