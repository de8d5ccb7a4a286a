import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Inline } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './touchable';

const MIN_SEGMENT_WIDTH = 80;
/** Above this, a long word no longer fits a third of a narrow screen. */
const MAX_SEGMENT_FONT_SCALE = 1.15;

interface ChipProps {
  label: string;
  /** A plain button by default, as for a suggestion. */
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
  /** Grows or shrinks to share its row with the other chips. */
  isSegment?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  role = 'button',
  checked,
  isSegment,
  onPress,
}: ChipProps): ReactNode {
  const colors = useColors();
  const look = checked
    ? { backgroundColor: colors.ink, borderColor: colors.ink }
    : { backgroundColor: colors.surface, borderColor: colors.rule };
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.chip, isSegment && styles.segment, look]}
    >
      <Text variant="label" color={checked ? 'ground' : 'ink'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** For screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  /** `scroll` is one row that scrolls sideways. `segmented` fills one row, unless text is large. */
  layout?: 'wrap' | 'scroll' | 'segmented';
}

/** One of a few options, all in sight. */
export function Choice<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChoiceProps<Value>): ReactNode {
  const isTextLarge = useWindowDimensions().fontScale > MAX_SEGMENT_FONT_SCALE;
  const wraps = layout === 'wrap' || (layout === 'segmented' && isTextLarge);
  const chips = (
    <Inline role="radiogroup" aria-label={label} wrap={wraps} align="stretch">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          checked={option.value === value}
          isSegment={layout === 'segmented'}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Inline>
  );
  if (layout !== 'scroll') return chips;
  return (
    <View style={styles.edgeToEdge}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
      >
        {chips}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  segment: { flexGrow: 1, flexShrink: 1, minWidth: MIN_SEGMENT_WIDTH, paddingHorizontal: space.sm },
  edgeToEdge: { marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
});
