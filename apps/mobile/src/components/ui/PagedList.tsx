import type { Page } from '@cheerline/shared/api/schemas';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { colors, radii, spacing } from '@/theme';
import { Column } from './Layout';
import { RowsPlaceholder } from './Placeholders';
import { QueryFallback, StaleDataNotice } from './QueryView';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'numColumns' | 'onViewableItemsChanged' | 'viewabilityConfig'
> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** Replaces the query's own items, for example with search results. */
  items?: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** `rows` joins the items into one card, `cards` spaces them apart, and `plain` adds nothing. */
  itemLayout?: 'rows' | 'cards' | 'plain';
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactNode;
  placeholder?: ReactNode;
}

/** A virtualized list over a cursor-paged query, with every loading state. Use it in a `list` screen. */
export function PagedList<Item>({
  query,
  items,
  getKey,
  renderItem,
  itemLayout = 'rows',
  header,
  footer,
  emptyState,
  placeholder = <RowsPlaceholder />,
  ...listProps
}: PagedListProps<Item>) {
  const { t } = useCopy();
  const { isRefreshing, onRefresh } = usePullToRefresh();
  const listItems = useMemo(
    () => items ?? query.data?.pages.flatMap((page) => page.items) ?? [],
    [items, query.data],
  );

  function renderCell({ item, index }: { item: Item; index: number }) {
    if (itemLayout !== 'rows')
      return <View style={itemLayout === 'cards' && index > 0 && styles.spacedCell}>{renderItem(item)}</View>;
    return (
      <View
        style={[
          styles.rowCell,
          index === 0 && styles.firstRowCell,
          index === listItems.length - 1 && styles.lastRowCell,
        ]}
      >
        <View style={index === 0 && styles.firstDividerOffset}>{renderItem(item)}</View>
      </View>
    );
  }

  return (
    <FlashList
      {...listProps}
      tabIndex={0}
      data={listItems}
      keyExtractor={getKey}
      renderItem={renderCell}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
      }}
      // The default would scroll a newly added first item out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column style={header || query.error ? styles.header : undefined}>
          {query.data && <StaleDataNotice query={query} />}
          {header}
        </Column>
      }
      ListEmptyComponent={
        <>
          {query.data && !query.hasNextPage ? (
            emptyState
          ) : (
            <QueryFallback query={query} placeholder={placeholder} />
          )}
        </>
      }
      ListFooterComponent={
        <Column style={styles.spacedCell}>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
          )}
          {footer}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  header: { paddingBottom: spacing.md },
  spacedCell: { paddingTop: spacing.md },
  rowCell: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRowCell: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRowCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  firstDividerOffset: { marginTop: -1 },
});
