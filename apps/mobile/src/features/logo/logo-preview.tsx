import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { PaletteContext } from '../../ui/theme';
import { palettes } from '../../ui/tokens';

/** On white in dark mode too, as it will be on paper. */
export function LogoPreview({ image }: { image: string }): ReactNode {
  return (
    <PaletteContext value={palettes.light}>
      <Card>
        <Image
          accessible
          accessibilityLabel="Votre logo"
          source={{ uri: image }}
          resizeMode="contain"
          style={styles.logo}
        />
      </Card>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ logo: { width: '100%', aspectRatio: 3 } });
