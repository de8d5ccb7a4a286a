import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';
import { radius, space, type Tone } from './tokens';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Soft`] }]}>
      <Text variant="small" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.badge, paddingHorizontal: space.sm, paddingVertical: 2 },
});
