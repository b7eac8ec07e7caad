import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { icons, space } from '@/theme';
import { Button, Column, Divider, Spinner, Text } from '../atoms';
import { ErrorState, ListSkeleton } from '../molecules';
import { usePullToRefresh } from './usePullToRefresh';

/** An infinite query's result has this shape. */
type Paging = {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
};

type Props<Item> = Pick<FlashListProps<Item>, 'renderItem' | 'getItemType' | 'extraData'> & {
  ref?: Ref<FlashListRef<Item>>;
  /** Undefined until the first answer. */
  items: readonly Item[] | undefined;
  keyExtractor: (item: Item) => string;
  /** Shown only when there is no earlier answer to show. */
  error?: { message: string } | null;
  /** Serves both a pull and Retry. */
  onRefresh: () => unknown;
  paging?: Paging;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  separator?: keyof typeof SEPARATORS;
};

const Gap = () => <View style={styles.gap} />;

const SEPARATORS = { gap: Gap, line: Divider, none: undefined };

const NextPage = ({ paging }: { paging: Paging }) =>
  paging.isFetchNextPageError && !paging.isFetchingNextPage ? (
    <Column gap="md" align="center">
      <Text variant="small" tone="secondary">
        The rest didn’t load.
      </Text>
      <Button
        label="Retry"
        icon={icons.refreshCw}
        variant="tonal"
        size="pill"
        onPress={paging.fetchNextPage}
      />
    </Column>
  ) : (
    <Spinner label="Loading more" />
  );

export const ListBody = <Item,>({
  items,
  error,
  onRefresh,
  paging,
  header,
  footer,
  empty,
  separator = 'gap',
  skeleton = <ListSkeleton shape={separator === 'gap' ? 'cards' : 'rows'} />,
  ...list
}: Props<Item>) => {
  const unanswered = error ? <ErrorState message={error.message} onRetry={onRefresh} /> : skeleton;
  return (
    <FlashList
      data={items}
      ItemSeparatorComponent={SEPARATORS[separator]}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={<View>{items ? empty : unanswered}</View>}
      ListFooterComponent={
        <Column gap="md" style={styles.footer}>
          {paging?.hasNextPage ? <NextPage paging={paging} /> : null}
          {footer}
        </Column>
      }
      onEndReached={() => {
        if (paging?.hasNextPage && !paging.isFetchingNextPage) paging.fetchNextPage();
      }}
      onEndReachedThreshold={1}
      // Holding the first row in place would hide a new one that arrives above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={usePullToRefresh(onRefresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...list}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs },
  header: { paddingBottom: space.md },
  footer: { paddingVertical: space.md },
  gap: { height: space.md },
});
