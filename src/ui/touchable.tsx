import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';

import { isDoubleTap, type Tap } from '../domain/double-tap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  children: ReactNode;
  style?: ViewProps['style'];
  /** For a control that saves and can appear under a finger that is double-tapping another. */
  ignoresDoubleTap?: boolean;
}

const PRESSED_STYLE = { opacity: 0.7, transform: [{ scale: 0.97 }] };
const DISABLED_STYLE = { opacity: 0.4 };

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
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, props.disabled && DISABLED_STYLE]}
      {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
      {...props}
    />
  );
}
