import type { Page } from '@cheerline/shared/api/schemas';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ActivityIndicator } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { getErrorMessage } from '@/lib/api/error-message';
import { colors } from '@/theme';
import { Callout } from './Callout';
import { QueryList, type QueryListProps } from './QueryList';

interface PagedListProps<Item> extends Omit<QueryListProps<Item>, 'items' | 'onEndReached'> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** Replaces the query's own items, for example with search results. */
  items?: Item[];
}

/** A `QueryList` over a cursor-paged query, which fetches the next page as its end nears. */
export function PagedList<Item>({ query, items, footer, ...listProps }: PagedListProps<Item>) {
  const { t } = useCopy();
  const listItems = useMemo(
    () => items ?? query.data?.pages.flatMap((page) => page.items) ?? [],
    [items, query.data],
  );

  return (
    <QueryList
      {...listProps}
      query={query}
      items={listItems}
      onEndReached={() => {
        // Cancelling a running refetch would leave the loaded pages stale, so the next page waits for it.
        const runningRefetch = query.isRefetching
          ? query.refetch({ cancelRefetch: false })
          : Promise.resolve();
        if (query.hasNextPage) void runningRefetch.then(() => query.fetchNextPage({ cancelRefetch: false }));
      }}
      footer={
        <>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
          )}
          {query.isFetchNextPageError && !query.isFetchingNextPage && (
            <Callout
              tone="warning"
              message={getErrorMessage(query.error)}
              action={{ label: t('common.retry'), onPress: () => void query.fetchNextPage() }}
            />
          )}
          {footer}
        </>
      }
    />
  );
}
