import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type ViewProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  children: ReactNode;
  style?: ViewProps['style'];
}

const PRESSED_STYLE = { opacity: 0.7, transform: [{ scale: 0.97 }] };
const DISABLED_STYLE = { opacity: 0.4 };

/** The base of every control: it has a role and presses in. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactNode {
  // react-native-web activates only buttons with the space bar.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button') return;
    event.preventDefault();
    props.onPress();
  }

  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would not present one as a control.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, props.disabled && DISABLED_STYLE]}
      {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
      {...props}
    />
  );
}
