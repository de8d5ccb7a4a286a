import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { createContext, use } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { type Palette, palettes } from './tokens';

export const FONTS = { Barlow_500Medium, Barlow_600SemiBold, Barlow_700Bold };

export const PaletteContext = createContext<Palette>(palettes.light);

export const useColors = (): Palette => use(PaletteContext);

export function useSchemePalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}

/** Whether the phone's text size is such that what stood side by side must be stacked. */
export const useIsTextLarge = (): boolean => useWindowDimensions().fontScale >= 1.4;
