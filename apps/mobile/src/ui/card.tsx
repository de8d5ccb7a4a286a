import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { radius, space } from './tokens';

/** A padded surface. */
export function Card({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.surface, styles.padded, { backgroundColor: useColors().surface }]}>
      {children}
    </View>
  );
}

/** A surface for a few `Row`s. Each draws the rule above itself; the first one's is clipped. */
export function Rows({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.surface}>
      <View style={styles.firstRuleHidden}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: radius.control, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  firstRuleHidden: { marginTop: -1 },
});
