import { router } from 'expo-router';
import { useEffect } from 'react';
import { queryClient } from '@/lib/api/query-client';
import type { PushEvent } from '@/lib/device/services';
import { useEntryLinkStore } from '@/lib/stores/entry-link';
import { useProfileStore, useTokenStore } from '@/lib/stores/session';
import { useDeviceServices } from '@/providers/device-services';

/** Excludes URLs and `//host` paths, which the router would open outside the app. */
const APP_ROUTE = /^\/(\w|$)/;

function handlePushEvent({ link, isTapped }: PushEvent): void {
  // A push reports a change on the server, which any visible screen may show.
  void queryClient.invalidateQueries();
  if (!isTapped) return;

  const destination = link !== null && APP_ROUTE.test(link) ? link : '/inbox';
  const isSignedIn = useTokenStore.getState().token !== null && !useProfileStore.getState().needsSignUp;
  if (isSignedIn) {
    router.navigate(destination);
  } else {
    void useEntryLinkStore.setState({ destination });
    router.navigate('/welcome');
  }
}

/** Mounted above the signed-in routes, so that it also receives a tap while signed out. */
export function PushListener() {
  const { push } = useDeviceServices();
  useEffect(() => push?.onReceive(handlePushEvent), [push]);
  return null;
}
