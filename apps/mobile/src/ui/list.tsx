import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memoize } from 'es-toolkit/function/memoize';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, space } from './tokens';

/** How far past the screen's edge rows are drawn ahead, in points. */
const DRAW_DISTANCE = 200;

export interface ListProps<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  /** The heading of an item's day or month. Items of one group follow each other. */
  groupOf?(item: Item): string;
  /** A `Row`. */
  renderItem(item: Item): ReactNode;
  /** Scrolls with the list, above it. */
  header?: ReactElement;
  empty?: ReactElement;
  /** The list scrolls back to its top when this changes, as for a new filter or search. */
  scrollResetKey?: string;
  onEndReached?(): void;
}

/** Rows in any number, of which only those in sight are drawn. For a screen with `scrolls={false}`. */
export function List<Item>({
  items,
  keyOf,
  groupOf,
  renderItem,
  header,
  empty,
  scrollResetKey,
  onEndReached,
}: ListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  const groupAt = memoize((position: number): string | undefined => {
    const item = items[position];
    return item === undefined ? undefined : (groupOf?.(item) ?? '');
  });

  function renderInGroup({ item, index }: { item: Item; index: number }): ReactElement {
    const group = groupAt(index);
    const isFirst = group !== groupAt(index - 1);
    const isLast = group !== groupAt(index + 1);
    return (
      <View style={isFirst && styles.group}>
        {isFirst && group ? (
          <Text variant="label" color="muted" role="heading" aria-level={2}>
            {upperFirst(group)}
          </Text>
        ) : null}
        <View style={[styles.clip, isFirst && styles.top, isLast && styles.bottom]}>
          <View style={isFirst && styles.ruleHidden}>{renderItem(item)}</View>
        </View>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderInGroup}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      drawDistance={DRAW_DISTANCE}
      // Left on, it would hold the old first row in place and hide a new one above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.xl },
  group: { paddingTop: space.md, gap: space.sm },
  clip: { overflow: 'hidden' },
  top: { borderTopLeftRadius: radius.control, borderTopRightRadius: radius.control },
  bottom: { borderBottomLeftRadius: radius.control, borderBottomRightRadius: radius.control },
  ruleHidden: { marginTop: -1 },
});
