import type { Profile } from '@cheerline/shared/api/endpoints/profile';
import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState } from 'react';
import { useEntryLinkStore } from '@/lib/stores/entry-link';

/** Sends a signed-out visitor to Welcome. With `keepsDestination`, sign-in then returns to the current route. */
export function RedirectToWelcome({ keepsDestination }: { keepsDestination: boolean }) {
  const [destination] = useState(useUnstableGlobalHref());
  useEffect(() => {
    if (keepsDestination && destination !== '/') void useEntryLinkStore.setState({ destination });
  }, [keepsDestination, destination]);
  return <Redirect href="/welcome" />;
}

/** Sends a newly signed-in fan to where their link pointed, and consumes that link. */
export function RedirectIntoApp({ profile }: { profile: Profile }) {
  const [{ artistId, destination }] = useState(useEntryLinkStore.getState);
  useEffect(() => void useEntryLinkStore.setState(useEntryLinkStore.getInitialState()), []);

  if (destination !== null || profile.artistId !== null) return <Redirect href={destination ?? '/'} />;
  return <Redirect href={artistId === null ? '/pick-artist' : `/pick-artist?artistId=${artistId}`} />;
}
