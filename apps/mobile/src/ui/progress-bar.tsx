import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { radius, space, type Tone } from './tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
}

export function ProgressBar({ label, share, tone = 'accent' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.round(clamp(share, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.rule }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: space.sm, borderRadius: radius.badge } });
