import { Appearance, Platform } from 'react-native';
import { StyleSheet, UnistylesRuntime } from 'react-native-unistyles';

import type { Settings } from '../domain/settings/schema';

const LIGHT_COLORS = {
  background: '#FAF5EE',
  card: '#FFFFFF',
  text: '#2A1B12',
  muted: '#6B5748',
  accent: '#9C4A1A',
  accentTint: '#F5E7D8',
  onAccent: '#FFFFFF',
  success: '#2F6B4F',
  successTint: '#E5EFE4',
  warning: '#B3261E',
  warningTint: '#FBE6E0',
  divider: '#EADFD1',
  outline: '#97826F',
  scrim: '#17110D99',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#17110D',
  card: '#241B15',
  text: '#F5EADF',
  muted: '#BBA796',
  accent: '#E8A56B',
  accentTint: '#3A291C',
  onAccent: '#23150B',
  success: '#8CCBA8',
  successTint: '#1C2A21',
  warning: '#FF9C8F',
  warningTint: '#3A1D19',
  divider: '#382B21',
  outline: '#857262',
  scrim: '#000000B3',
};

const METRICS = {
  space: { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 },
  radius: { control: 14, card: 20, pill: 999 },
  touchTarget: 48,
  columnWidth: 560,
};

const THEMES = {
  light: { ...METRICS, colors: LIGHT_COLORS, isDark: false },
  dark: { ...METRICS, colors: DARK_COLORS, isDark: true },
};

export type Theme = typeof THEMES.light;
export type ColorName = keyof Theme['colors'];
export type SpaceName = keyof Theme['space'];

declare module 'react-native-unistyles' {
  interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

// Runs on import because it must precede every `StyleSheet.create`.
StyleSheet.configure({ themes: THEMES, settings: { adaptiveThemes: true } });

export function applyTheme(preference: Settings['theme']): void {
  // Native pickers and the keyboard follow the app's colour scheme, not Unistyles.
  if (Platform.OS !== 'web') {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }
  if (preference !== 'system') {
    UnistylesRuntime.setAdaptiveThemes(false);
    UnistylesRuntime.setTheme(preference);
  } else if (!UnistylesRuntime.hasAdaptiveThemes) {
    // On web, Unistyles keeps a forced theme unless it matches the system's before the switch.
    UnistylesRuntime.setTheme(UnistylesRuntime.colorScheme === 'dark' ? 'dark' : 'light');
    UnistylesRuntime.setAdaptiveThemes(true);
  }
}
