import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { radius, space } from './tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  hint?: string;
  /** A button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.empty}>
      <View style={[styles.plate, { backgroundColor: useColors().accentSoft }]}>
        <Icon glyph={icon} />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {hint && (
        <Text color="muted" align="center">
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  plate: { padding: space.lg, borderRadius: radius.sign },
});
