import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from './layout';
import { RouteLine } from './route-line';
import { RowFrame } from './row';
import { Text } from './text';
import { useIsTextLarge } from './theme';
import { space } from './tokens';

/** A badge that would leave the route less than this goes under it. */
const MIN_ROUTE_WIDTH = 160;

interface RouteRowProps {
  when: ReactNode;
  title: string;
  places: string[];
  amount?: ReactNode;
  badge?: ReactNode;
  onPress?(): void;
}

/** A ride in a list. Each end of its route has a line, so a long pickup never hides the drop-off. */
export function RouteRow({
  when,
  title,
  places,
  amount,
  badge,
  onPress,
}: RouteRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const ends = places.filter((_, position) => position === 0 || position === places.length - 1);
  const route = <RouteLine places={ends} isBrief />;
  const name = (
    <Text variant="strong" numberOfLines={2}>
      {title}
    </Text>
  );

  if (isTextLarge) {
    return (
      <RowFrame onPress={onPress}>
        <Stack gap="xs" grow>
          <Inline wrap>{when}</Inline>
          {name}
          {route}
          <Inline wrap>
            {amount}
            {badge}
          </Inline>
        </Stack>
      </RowFrame>
    );
  }
  return (
    <RowFrame onPress={onPress}>
      <View style={styles.when}>{when}</View>
      <Stack gap="xs" grow>
        <Inline align="flex-start">
          <Stack grow>{name}</Stack>
          {amount}
        </Inline>
        <Inline wrap align="flex-start">
          <Stack grow minWidth={MIN_ROUTE_WIDTH}>
            {route}
          </Stack>
          {badge}
        </Inline>
      </Stack>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  when: { alignSelf: 'flex-start', gap: space.xs },
});
