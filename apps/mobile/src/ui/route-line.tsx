import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';
import { space } from './tokens';

const MARK = 12;
const MARK_TOP = 6;

/** The places of a ride in order, joined by a line: a ring to start from, a square to end at. */
export function RouteLine({ places }: { places: string[] }): ReactNode {
  const { accent } = useColors();
  const steps = places.map((place, position) => ({
    place,
    position,
    isLast: position === places.length - 1,
  }));
  return (
    <View>
      {steps.map(({ place, position, isLast }) => (
        <View key={position} style={styles.step}>
          <View style={styles.track}>
            <View
              style={[
                styles.mark,
                { borderColor: accent },
                position > 0 && { backgroundColor: accent },
                position > 0 && isLast && styles.square,
              ]}
            />
            {!isLast && <View style={[styles.line, { backgroundColor: accent }]} />}
          </View>
          <Text variant="strong" style={!isLast && styles.spaced}>
            {place}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  track: { alignItems: 'center', paddingTop: MARK_TOP },
  mark: { width: MARK, height: MARK, borderRadius: MARK / 2, borderWidth: 2.5 },
  square: { borderRadius: 2 },
  line: { flex: 1, width: 2, marginBottom: -MARK_TOP },
  spaced: { paddingBottom: space.sm },
});
