import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { useColors, useIsTextLarge } from './theme';
import { size, space } from './tokens';
import { Touchable } from './touchable';

interface RowProps {
  title: string;
  detail?: string | null;
  icon?: LucideIcon;
  /** Before the title: a time. */
  leading?: ReactNode;
  /** After the title, stacked and aligned right: an amount, a badge. */
  trailing?: ReactNode;
  /** Makes the row a checkbox. */
  checked?: boolean;
  onPress?(): void;
}

/** The surface of a row, with the rule above it. */
export function RowFrame({
  checked,
  onPress,
  children,
}: Pick<RowProps, 'checked' | 'onPress'> & { children: ReactNode }): ReactNode {
  const colors = useColors();
  const style = [styles.row, { backgroundColor: colors.surface, borderColor: colors.rule }];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={onPress}
      style={style}
    >
      {checked !== undefined && (
        <Icon glyph={checked ? SquareCheck : Square} color={checked ? 'accent' : 'outline'} />
      )}
      {children}
    </Touchable>
  );
}

export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  checked,
  onPress,
}: RowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const isCheckbox = checked !== undefined;
  // What is cut short in a row that opens a screen is whole on that screen.
  const lines = onPress && !isCheckbox && !isTextLarge ? 2 : undefined;
  const detailLines = lines && detail?.includes('\n') ? lines + 2 : lines;
  return (
    <RowFrame checked={checked} onPress={onPress}>
      {icon && !isTextLarge && <Icon glyph={icon} />}
      {leading && <View>{leading}</View>}
      <Stack gap="none" grow>
        <Text variant="strong" numberOfLines={lines}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="muted" numberOfLines={detailLines}>
            {detail}
          </Text>
        )}
        {trailing && isTextLarge && <Inline wrap>{trailing}</Inline>}
      </Stack>
      {trailing && !isTextLarge && <View style={styles.trailing}>{trailing}</View>}
      {onPress && !trailing && !isCheckbox && <Icon glyph={ChevronRight} color="outline" small />}
    </RowFrame>
  );
}

/** A row with a separate icon button on its right. */
export function RowWithAction({
  action,
  children,
}: {
  action: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { surface, rule } = useColors();
  return (
    <Inline gap="none" align="stretch">
      <Stack grow>{children}</Stack>
      {action && (
        <View style={[styles.action, { backgroundColor: surface, borderColor: rule }]}>
          {action}
        </View>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
  },
  action: { justifyContent: 'center', borderTopWidth: 1, borderLeftWidth: 1 },
  trailing: { alignItems: 'flex-end', gap: space.xs, maxWidth: '50%' },
});
