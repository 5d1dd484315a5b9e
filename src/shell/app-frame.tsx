import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

/** The themed background, with the app as a centred column on a wide window. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const { theme } = useUnistyles();
  // The native root view shows behind screen transitions and the keyboard.
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);
  return (
    <View style={styles.window}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  window: { alignItems: 'center', backgroundColor: theme.colors.background, flex: 1 },
  column: { flex: 1, maxWidth: theme.columnWidth, width: '100%' },
}));
