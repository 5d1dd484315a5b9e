import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from './theme';

interface Preset {
  size: number;
  lineHeightRatio: number;
  /** Large type grows less than body text under the device's text-size setting. */
  maxScale: number;
  font?: Pick<TextStyle, 'fontFamily' | 'fontWeight' | 'fontVariant' | 'letterSpacing'>;
}

const SERIF: Preset['font'] = { fontFamily: 'Fraunces-SemiBold' };
const SERIF_FIGURES: Preset['font'] = { ...SERIF, fontVariant: ['tabular-nums'] };
const SEMIBOLD: Preset['font'] = { fontWeight: '600' };
const SEMIBOLD_FIGURES: Preset['font'] = { ...SEMIBOLD, fontVariant: ['tabular-nums'] };

const PRESETS = {
  display: { size: 64, lineHeightRatio: 1.125, maxScale: 1, font: SERIF_FIGURES },
  figure: { size: 36, lineHeightRatio: 1.2, maxScale: 1.2, font: SERIF_FIGURES },
  title: { size: 30, lineHeightRatio: 1.2, maxScale: 1.2, font: { ...SERIF, letterSpacing: -0.4 } },
  heading: { size: 20, lineHeightRatio: 1.3, maxScale: 1.5, font: SERIF },
  body: { size: 16, lineHeightRatio: 1.45, maxScale: 2 },
  label: { size: 16, lineHeightRatio: 1.35, maxScale: 2, font: SEMIBOLD },
  caption: { size: 14, lineHeightRatio: 1.4, maxScale: 2 },
  captionBold: { size: 14, lineHeightRatio: 1.4, maxScale: 2, font: SEMIBOLD_FIGURES },
  small: { size: 12, lineHeightRatio: 1.3, maxScale: 1.1, font: SEMIBOLD },
} satisfies Record<string, Preset>;

interface TextProps extends Omit<NativeTextProps, 'style'> {
  preset?: keyof typeof PRESETS;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  preset = 'body',
  color = 'text',
  align = 'left',
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={PRESETS[preset].maxScale}
      style={styles.text(PRESETS[preset], color, align)}
      {...props}
    />
  );
}

/** Small, muted text that supports the line above it. */
export function Caption(props: Omit<TextProps, 'preset'>): ReactNode {
  return <Text preset="caption" color="muted" {...props} />;
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 }): ReactNode {
  return (
    <Text role="heading" aria-level={level} preset={level === 1 ? 'title' : 'heading'} {...props} />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (preset: Preset, color: ColorName, textAlign: TextProps['align']) => ({
    ...preset.font,
    color: theme.colors[color],
    flexShrink: 1,
    fontSize: preset.size,
    lineHeight: preset.size * preset.lineHeightRatio,
    textAlign,
    // A browser applies its text-size setting only to relative units.
    _web: {
      fontSize: `min(${preset.size / 16}rem, ${preset.size * preset.maxScale}px)`,
      lineHeight: `${preset.lineHeightRatio}`,
    },
  }),
}));
