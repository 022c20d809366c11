import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { colors, radii, spacing } from '@/theme';
import { Column } from './Layout';
import { RowsPlaceholder } from './Placeholders';
import { QueryFallback, StaleDataNotice } from './QueryView';

export interface QueryListProps<Item> extends Pick<
  FlashListProps<Item>,
  'numColumns' | 'onEndReached' | 'onViewableItemsChanged' | 'viewabilityConfig'
> {
  query: UseQueryResult<object> & { hasNextPage?: boolean };
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** `rows` joins the items into one card, `cards` spaces them apart, and `plain` adds nothing. */
  itemLayout?: 'rows' | 'cards' | 'plain';
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactNode;
  placeholder?: ReactNode;
}

/** A virtualized list of a query's `items`, with every loading state. Use it in a `list` screen. */
export function QueryList<Item>({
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
}: QueryListProps<Item>) {
  const { isRefreshing, onRefresh } = usePullToRefresh();

  function renderCell({ item, index }: { item: Item; index: number }) {
    if (itemLayout !== 'rows')
      return <View style={itemLayout === 'cards' && index > 0 && styles.spacedCell}>{renderItem(item)}</View>;
    return (
      <View
        style={[
          styles.rowCell,
          index === 0 && styles.firstRowCell,
          index === items.length - 1 && styles.lastRowCell,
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
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      onEndReachedThreshold={1}
      // The default would scroll a newly added first item out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column style={header || query.isRefetchError ? styles.header : undefined}>
          {query.isRefetchError && <StaleDataNotice query={query} />}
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
      ListFooterComponent={<Column style={styles.spacedCell}>{footer}</Column>}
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
