import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../navigation/navigate';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { size, space } from '../../ui/tokens';
import { useProfile } from '../profile/use-profile';
import { useScreenOn } from './use-screen-on';

/** In ems. */
const LETTER_WIDTH = 0.66;
const LINE_HEIGHT = 1.15;

/** The largest type at which no word is split and the whole name fits. */
function fittingFontSize(name: string, width: number, height: number): number {
  const words = name.split(' ');
  const longestWord = Math.max(...words.map((word) => word.length));
  const onePerLine = Math.min(
    width / (longestWord * LETTER_WIDTH),
    height / (words.length * LINE_HEIGHT),
  );
  // Wrapping can leave up to half of each line empty.
  const wrapped = Math.sqrt((width * height) / (2 * name.length * LETTER_WIDTH * LINE_HEIGHT));
  return Math.max(onePerLine, Math.min(wrapped, width / (longestWord * LETTER_WIDTH)));
}

/** Held up in an arrivals hall. The app stays upright, so the board itself turns sideways. */
export function NameBoardScreen({ name }: { name: string }): ReactNode {
  useScreenOn();
  const { tradeName, legalName } = useProfile();
  const screen = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const width = Math.max(screen.width, screen.height) - 2 * (top + space.xl);
  const height = Math.min(screen.width, screen.height) - 2 * size.target;
  const fontSize = fittingFontSize(name, width, height);
  const rotate = screen.height > screen.width ? '90deg' : '0deg';

  return (
    <View style={[styles.screen, { backgroundColor: useColors().surface }]}>
      <View style={{ width, transform: [{ rotate }] }}>
        <Text
          variant="display"
          role="heading"
          align="center"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT }}
        >
          {name}
        </Text>
        <Text variant="heading" color="accent" align="center" numberOfLines={1}>
          {tradeName ?? legalName}
        </Text>
      </View>
      <View style={[styles.close, { top: top + space.sm }]}>
        <IconButton label="Fermer" icon={X} onPress={goBack} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  close: { position: 'absolute', right: space.sm },
});
