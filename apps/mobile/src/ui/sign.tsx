import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaletteContext, useColors } from './theme';
import { palettes, radius, space } from './tokens';

/** The blue panel that holds what a screen is about. Text and buttons inside it turn white. */
export function Sign({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.panel, { backgroundColor: colors.sign }]}>
      <View style={[styles.border, { borderColor: colors.onSign }]}>
        <PaletteContext value={palettes.sign}>{children}</PaletteContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.sign, padding: space.xs },
  border: {
    borderRadius: radius.sign - space.xs,
    borderWidth: 1.5,
    padding: space.md,
    gap: space.md,
  },
});
