import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Inline } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  /** A plain button by default, as for a suggestion. */
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
  onPress(): void;
}

export function Chip({ label, role = 'button', checked, onPress }: ChipProps): ReactNode {
  const colors = useColors();
  const look = checked
    ? { backgroundColor: colors.ink, borderColor: colors.ink }
    : { backgroundColor: colors.surface, borderColor: colors.rule };
  return (
    <Touchable role={role} aria-checked={checked} onPress={onPress} style={[styles.chip, look]}>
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
  /** On one line that scrolls sideways, as for a list's filters. By default the options wrap. */
  scrolls?: boolean;
}

/** One of a few options, all in sight. */
export function Choice<Value>({
  label,
  options,
  value,
  onChange,
  scrolls,
}: ChoiceProps<Value>): ReactNode {
  const chips = (
    <Inline role="radiogroup" aria-label={label} wrap={!scrolls}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Inline>
  );
  if (!scrolls) return chips;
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
  edgeToEdge: { marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
});
