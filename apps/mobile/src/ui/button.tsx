import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { radius, size, space } from './tokens';
import { Touchable } from './touchable';

const LOOKS = {
  primary: { fill: 'sign', ink: 'onSign', shape: 'block' },
  secondary: { fill: 'accentSoft', ink: 'accent', shape: 'block' },
  danger: { fill: 'dangerSoft', ink: 'danger', shape: 'block' },
  /** Icon above label. Several share a row, in an `Inline` that wraps. */
  tile: { fill: 'accentSoft', ink: 'accent', shape: 'tile' },
  link: { fill: null, ink: 'accent', shape: 'link' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LOOKS;
  icon?: LucideIcon;
  isPending?: boolean;
  disabled?: boolean;
  /** Ignores presses without being dimmed, for a state so short that dimming would flicker. */
  isInert?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isPending,
  disabled,
  isInert,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, ink, shape } = LOOKS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isInert || isPending}
      aria-busy={isPending}
      style={[
        styles.button,
        styles[shape],
        fill && { backgroundColor: colors[fill] },
        disabled && styles.disabled,
      ]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !isPending && <Icon glyph={icon} color={ink} small={shape === 'link'} />}
      <Text variant={shape === 'block' ? 'strong' : 'label'} color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Required<Pick<ButtonProps, 'label' | 'icon' | 'onPress'>>;

export function IconButton({ label, icon, onPress }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon glyph={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.control },
  block: {
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  tile: { flexGrow: 1, gap: space.xs, padding: space.sm },
  link: { flexDirection: 'row', gap: space.xs },
  disabled: { opacity: 0.45 },
});
