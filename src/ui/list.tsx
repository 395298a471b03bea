import { t } from '@lingui/core/macro';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { Button } from './button';
import { Empty } from './empty';
import { FAB_ROOM } from './fab';
import type { IconName } from './icon-paths';
import { Card, ErrorText, Heading } from './layout';
import { RowPlace } from './row';

export const LoadFailure = ({ retry }: { retry: () => void }) => (
  <Card>
    <ErrorText>{t`Couldn't load your records.`}</ErrorText>
    <Button label={t`Try again`} onPress={() => retry()} />
  </Card>
);

interface ListProps<Item> {
  source: {
    data: Item[] | undefined;
    error: Error | null;
    retry: () => void;
    loadMore?: () => void;
  };
  row: (item: Item, index: number) => ReactElement;
  /** A heading stands above each run of rows for which this is the same. */
  section?: (item: Item) => string;
  /** Stands in place of the plain heading, given the first row of its run. */
  heading?: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactElement;
  /** What to do next when there are no rows. */
  empty: string;
  emptyIcon?: IconName;
  /** The index of a row that is kept in view. */
  follow?: number;
}

const AHEAD_PX = 400;
const AHEAD_AFTER_MS = 150;
const ROWS_IN_VIEW = { initialDrawBatchSize: 12 };

/** New rows at the top of a list are drawn as far as the fold first, and beyond it a moment later. */
function useDrawDistance(data: unknown) {
  const [drawn, setDrawn] = useState<unknown>();
  const [isScrolled, setScrolled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(data), AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [data]);
  return {
    drawDistance: isScrolled || drawn === data ? AHEAD_PX : 0,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setScrolled(nativeEvent.contentOffset.y > 0),
  };
}

export function List<Item extends { id: string }>({
  source,
  row,
  section,
  heading,
  header,
  footer,
  empty,
  emptyIcon,
  follow,
}: ListProps<Item>) {
  const { data, error, retry, loadMore } = source;
  const list = useRef<FlashListRef<Item>>(null);
  const followed = follow && Math.min(follow, (data?.length ?? 1) - 1);
  const scrollToFollowed = (index?: number) =>
    void (index && list.current?.scrollToIndex({ index, viewPosition: 0.5 }));
  useEffect(() => scrollToFollowed(followed), [followed]);
  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => {
      const startsRun = (other?: Item) => !other || section?.(other) !== section?.(item);
      const first = startsRun(data?.[index - 1]);
      return (
        <RowPlace value={{ first, last: startsRun(data?.[index + 1]) }}>
          {first && section && (heading?.(item) ?? <Heading>{section(item)}</Heading>)}
          {row(item, index)}
        </RowPlace>
      );
    },
    [data, section, heading, row],
  );
  const ahead = useDrawDistance(data);
  return (
    <FlashList
      {...ahead}
      overrideProps={ROWS_IN_VIEW}
      ref={list}
      onLoad={() => scrollToFollowed(followed)}
      data={data ?? []}
      keyExtractor={(item) => item.id}
      onEndReached={loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: FAB_ROOM }}
      ListHeaderComponent={
        <View style={{ gap: 12, paddingBottom: 8 }}>
          {header}
          {error && <LoadFailure retry={retry} />}
        </View>
      }
      ListEmptyComponent={data && !error ? <Empty icon={emptyIcon}>{empty}</Empty> : null}
      ListFooterComponent={footer}
      renderItem={renderItem}
    />
  );
}
