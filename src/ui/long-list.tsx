import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

export interface LongListProps<Item> {
  items: Item[];
  /** Other items are on their way. */
  isStale: boolean;
  draw: (item: Item, index: number) => ReactElement;
  header: ReactElement;
  footer: ReactElement;
  /** The index of a row that is kept in view. */
  follow: number | undefined;
  onNearEnd: (() => void) | undefined;
  style: ViewStyle;
}

/** Draws only the rows that are in or near view. */
export function LongList<Item extends { id: string }>(props: LongListProps<Item>) {
  const { items, draw, header, footer, follow, onNearEnd, style } = props;
  const list = useRef<FlashListRef<Item>>(null);
  const scrollTo = (index?: number) =>
    void (index && list.current?.scrollToIndex({ index, viewPosition: 0.5 }));
  useEffect(() => scrollTo(follow), [follow]);
  return (
    <FlashList
      ref={list}
      onLoad={() => scrollTo(follow)}
      data={items}
      keyExtractor={(item) => item.id}
      onEndReached={onNearEnd}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={style}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item, index }) => draw(item, index)}
    />
  );
}
