import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';
import { type Palette, size } from './tokens';

interface IconProps {
  glyph: LucideIcon;
  color?: keyof Palette;
  small?: boolean;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ glyph: Glyph, color = 'accent', small }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[color]} size={small ? size.smallIcon : size.icon} />
    </View>
  );
}
