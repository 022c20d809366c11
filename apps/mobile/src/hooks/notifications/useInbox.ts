import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, queries } from '@/lib/api/client';
import { queryClient } from '@/lib/api/query-client';
import { useFocusSubscription } from '../app/useFocusSubscription';
import { useIsOnline } from '../app/useIsOnline';

/** Loads the inbox and marks it as read. Items keep their unread marker until the list is next fetched. */
export function useInbox() {
  const isOnline = useIsOnline();
  const inboxQuery = useInfiniteQuery({ ...queries.notifications.listInbox(), ...useFocusSubscription() });
  const newestUnreadSequence = inboxQuery.data?.pages[0]?.items.find((item) => !item.isRead)?.sequence;
  const { mutate: markRead } = useMutation({
    mutationFn: (lastSequence: number) => api.markInboxRead({ body: { lastSequence } }),
    onSuccess: (result) => queryClient.setQueryData(queries.notifications.getUnreadCount().queryKey, result),
  });

  useEffect(() => {
    if (isOnline && newestUnreadSequence !== undefined) markRead(newestUnreadSequence);
  }, [isOnline, newestUnreadSequence, markRead]);
  return inboxQuery;
}
