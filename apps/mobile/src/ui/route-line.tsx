import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { LARGEST_SCALE, Text } from './text';
import { useColors } from './theme';
import { space, typography } from './tokens';

const LOOKS = {
  full: { mark: 12, text: { variant: 'strong' }, gap: space.sm },
  brief: {
    mark: 9,
    text: { variant: 'caption', color: 'muted', numberOfLines: 3 },
    gap: space.none,
  },
} as const;

interface RouteLineProps {
  places: string[];
  /** For a list: small, with three lines at most to a place. */
  isBrief?: boolean;
}

/** The places of a ride in order, joined by a line: a ring to start from, a square to end at. */
export function RouteLine({ places, isBrief }: RouteLineProps): ReactNode {
  const { accent } = useColors();
  const { mark, text, gap } = LOOKS[isBrief ? 'brief' : 'full'];
  const scale = Math.min(PixelRatio.getFontScale(), LARGEST_SCALE);
  const markTop = Math.ceil((typography[text.variant].lineHeight * scale - mark) / 2);
  const steps = places.map((place, position) => ({
    place,
    position,
    isLast: position === places.length - 1,
  }));
  return (
    <View>
      {steps.map(({ place, position, isLast }) => (
        <View key={position} style={[styles.step, { gap: mark }]}>
          <View style={[styles.track, { paddingTop: markTop }]}>
            <View
              style={[
                styles.mark,
                { width: mark, height: mark, borderColor: accent },
                position > 0 && { backgroundColor: accent },
                position > 0 && isLast && styles.square,
              ]}
            />
            {!isLast && (
              <View style={[styles.line, { backgroundColor: accent, marginBottom: -markTop }]} />
            )}
          </View>
          <Text {...text} style={!isLast && { paddingBottom: gap }}>
            {place}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row' },
  track: { alignItems: 'center' },
  mark: { borderRadius: space.sm, borderWidth: 2 },
  square: { borderRadius: 2 },
  line: { flex: 1, width: 2 },
});
