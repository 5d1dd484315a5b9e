import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { FieldFrame, fieldStyles, type FieldProps } from './field-frame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Controls inside the box, on either side of the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  leading,
  trailing,
  ...props
}: TextFieldProps): ReactNode {
  const { theme } = useUnistyles();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={fieldStyles.box(error !== undefined)}>
        {leading}
        <TextInput
          accessibilityHint={error ?? hint}
          aria-invalid={error !== undefined}
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={theme.colors.muted}
          // On iOS this also adds a Done key above the number pad, which has none of its own.
          returnKeyType={props.multiline ? undefined : 'done'}
          style={styles.input(leading !== undefined)}
          {...props}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: (isCentered: boolean) => ({
    borderRadius: theme.radius.control,
    color: theme.colors.text,
    flex: 1,
    fontSize: 17,
    minHeight: theme.touchTarget,
    minWidth: 0,
    paddingHorizontal: isCentered ? 0 : theme.space.md,
    paddingVertical: theme.space.md,
    textAlign: isCentered ? 'center' : 'left',
    _web: { fontSize: '1.0625rem' },
  }),
}));
