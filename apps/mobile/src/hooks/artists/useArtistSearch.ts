import { createArtistSearch } from '@cheerline/shared/rules/artist-search';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo } from 'react';
import { queries } from '@/lib/api/client';
import { useFocusSubscription } from '../app/useFocusSubscription';

/** Browsing loads pages on demand. Searching needs every artist, so it loads the remaining pages. */
export function useArtistSearch(searchText: string) {
  const query = useInfiniteQuery({ ...queries.artists.listAll(), ...useFocusSubscription() });
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const deferredSearchText = useDeferredValue(searchText.trim());
  const isSearching = deferredSearchText !== '';

  useEffect(() => {
    if (isSearching && hasNextPage && fetchStatus === 'idle' && !isError) void fetchNextPage();
  }, [isSearching, hasNextPage, fetchStatus, isError, fetchNextPage, data]);

  const loadedArtists = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const deferredArtists = useDeferredValue(loadedArtists);
  const searchArtists = useMemo(
    () => (isSearching ? createArtistSearch(deferredArtists) : null),
    [isSearching, deferredArtists],
  );
  const matches = useMemo(() => searchArtists?.(deferredSearchText), [searchArtists, deferredSearchText]);
  return { query, artists: matches ?? loadedArtists };
}
