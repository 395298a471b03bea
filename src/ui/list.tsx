import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button';
import { Empty } from './empty';
import { FAB_ROOM } from './fab';
import type { IconName } from './icon-paths';
import { Card, ErrorText, Heading } from './layout';
import { LongList } from './long-list';
import { View } from './primitives';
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
    isLoading?: boolean;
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

const NONE: never[] = [];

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
  const items = data ?? NONE;
  function draw(item: Item, index: number) {
    const startsRun = (other?: Item) => !other || section?.(other) !== section?.(item);
    const first = startsRun(items[index - 1]);
    return (
      <RowPlace value={{ first, last: startsRun(items[index + 1]) }}>
        {first && section && (heading?.(item) ?? <Heading>{section(item)}</Heading>)}
        {row(item, index)}
      </RowPlace>
    );
  }
  return (
    <LongList
      items={items}
      isStale={source.isLoading ?? false}
      draw={draw}
      follow={follow && Math.min(follow, items.length - 1)}
      onNearEnd={loadMore}
      style={styles.content}
      header={
        <View style={styles.header}>
          {header}
          {error && <LoadFailure retry={retry} />}
        </View>
      }
      footer={
        <>
          {data?.length === 0 && !error && <Empty icon={emptyIcon}>{empty}</Empty>}
          {footer}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: FAB_ROOM },
  header: { gap: 12, paddingBottom: 8 },
});
