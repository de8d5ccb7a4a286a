import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { useColors } from './theme';
import { type Palette, typography } from './tokens';

/** Text follows the phone's text size up to twice its own. What is large already grows less. */
export const LARGEST_SCALE = 2;
const LARGEST_SCALES: Partial<Record<keyof typeof typography, number>> = {
  display: 1.2,
  title: 1.4,
  heading: 1.75,
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: keyof Palette;
  align?: 'center' | 'right';
  /** For amounts and times, so that digits line up. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  align,
  tabular,
  style,
  ...props
}: TextProps): ReactNode {
  const look = { color: useColors()[color], textAlign: align };
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_SCALES[variant] ?? LARGEST_SCALE}
      {...props}
      style={[variants[variant], styles.text, tabular && styles.tabular, look, style]}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
