import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { useColors } from './theme';
import { type Palette, typography } from './tokens';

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
