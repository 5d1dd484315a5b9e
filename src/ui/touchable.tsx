import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { isDoubleTap, type Tap } from '../domain/double-tap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  children: ReactNode;
  style?: ViewProps['style'];
  /** For a control that saves and can appear under a finger that is double-tapping another. */
  ignoresDoubleTap?: boolean;
}

const PRESSED_OPACITY = 0.7;
const PRESSED_SCALE = 0.97;
const PRESSED_STYLE = { opacity: PRESSED_OPACITY, transform: [{ scale: PRESSED_SCALE }] };
const DISABLED_STYLE = { opacity: 0.4 };

function getPressStyle(isPressed: boolean): ViewProps['style'] {
  // On web, a style that changes makes Unistyles rewrite its whole style sheet; `:active` does not.
  if (Platform.OS === 'web') return styles.webPress;
  return isPressed && PRESSED_STYLE;
}

let latestTap: Tap | undefined;

/** Returns whether this press completes a double tap, on whichever controls its two taps land. */
function recordTap({ timeStamp, nativeEvent }: GestureResponderEvent): boolean {
  const previousTap = latestTap;
  latestTap = { timeMs: timeStamp, x: nativeEvent.pageX, y: nativeEvent.pageY };
  return previousTap !== undefined && isDoubleTap(previousTap, latestTap);
}

/** The base of every control: it has a role and presses in. */
export function Touchable({
  role = 'button',
  style,
  ignoresDoubleTap,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  function handlePress(event?: GestureResponderEvent): void {
    const isSecondTap = event !== undefined && recordTap(event);
    if (!(ignoresDoubleTap && isSecondTap)) onPress();
  }

  // react-native-web activates only buttons with the space bar.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button') return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would not present one as a control.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      onPress={handlePress}
      style={({ pressed }) => [style, props.disabled ? DISABLED_STYLE : getPressStyle(pressed)]}
      {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  webPress: {
    _web: {
      transition: 'transform 90ms',
      _active: { opacity: PRESSED_OPACITY, transform: `scale(${PRESSED_SCALE})` },
    },
  },
});
