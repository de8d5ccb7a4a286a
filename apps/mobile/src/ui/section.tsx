import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { space } from './tokens';

interface SectionProps {
  title: string;
  /** Opposite the title: a link or a figure. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, aside, children }: SectionProps): ReactNode {
  return (
    <Stack gap="sm">
      <Inline spread wrap>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {aside && <View style={styles.aside}>{aside}</View>}
      </Inline>
      <Stack>{children}</Stack>
    </Stack>
  );
}

// A link's touch target is taller than the title, and must not push the content down.
const styles = StyleSheet.create({ aside: { marginVertical: -space.sm } });
