import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { InputBox } from './input';
import { Stack } from './layout';
import { Text } from './text';
import { space } from './tokens';
import { Touchable } from './touchable';

interface PickerBoxProps {
  icon: LucideIcon;
  label: string;
  /** Shown until there is a value. */
  prompt: string;
  value: string | undefined;
  isInvalid: boolean;
  onPress(): void;
}

/** Looks like an input, and opens a list that is too long to show in the form. */
export function PickerBox({
  icon,
  label,
  prompt,
  value,
  isInvalid,
  onPress,
}: PickerBoxProps): ReactNode {
  return (
    <Touchable aria-label={value ? `${label} : ${value}` : prompt} onPress={onPress}>
      <InputBox icon={icon} isInvalid={isInvalid}>
        <Stack grow>
          <Text color={value ? 'ink' : 'muted'} numberOfLines={2} style={styles.value}>
            {value || prompt}
          </Text>
        </Stack>
        <Icon glyph={ChevronDown} color="muted" small />
      </InputBox>
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { marginVertical: space.sm } });
