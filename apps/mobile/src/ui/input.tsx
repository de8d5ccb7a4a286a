import type { LucideIcon } from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Icon } from './icon';
import { LARGEST_SCALE, Text } from './text';
import { useColors } from './theme';
import { radius, size, space, typography } from './tokens';

interface InputBoxProps {
  icon?: LucideIcon;
  isInvalid?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

/** The frame of anything that holds a value, typed or picked. */
export function InputBox({ icon, isInvalid, isFocused, children }: InputBoxProps): ReactNode {
  const colors = useColors();
  const resting = isFocused ? colors.accent : colors.outline;
  const borderColor = isInvalid ? colors.danger : resting;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor },
        isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
      ]}
    >
      {icon && <Icon glyph={icon} color="muted" small />}
      {children}
    </View>
  );
}

export interface InputProps extends TextInputProps, Pick<InputBoxProps, 'icon' | 'isInvalid'> {
  label: string;
  /** After the text: `€`, `km`. */
  unit?: string;
  /** The height of a multiline input. */
  lines?: number;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  unit,
  lines = 3,
  icon,
  isInvalid,
  onFocus,
  onBlur,
  ...input
}: InputProps): ReactNode {
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  return (
    <InputBox icon={icon} isInvalid={isInvalid} isFocused={isFocused}>
      <TextInput
        {...input}
        aria-label={label}
        aria-invalid={isInvalid}
        maxFontSizeMultiplier={LARGEST_SCALE}
        placeholderTextColor={colors.muted}
        style={[
          styles.input,
          input.multiline && [styles.multiline, { minHeight: (lines + 1) * lineHeight }],
          { color: colors.ink },
        ]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {unit && <Text color="muted">{unit}</Text>}
    </InputBox>
  );
}

export function SearchInput(
  input: Pick<InputProps, 'label' | 'value' | 'onChangeText' | 'placeholder' | 'autoFocus'>,
): ReactNode {
  return (
    <Input
      role="searchbox"
      icon={Search}
      inputMode="search"
      autoCorrect={false}
      clearButtonMode="while-editing"
      placeholder={input.label}
      {...input}
    />
  );
}

const { fontFamily, fontSize, lineHeight } = typography.body;

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target + space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  // The box shows the focus, in place of the browser's own ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    padding: 0,
    fontFamily,
    fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingVertical: space.md, verticalAlign: 'top' },
});
