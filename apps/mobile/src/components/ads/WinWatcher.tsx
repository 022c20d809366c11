import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused, usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { queries } from '@/lib/api/client';
import { closeFillSheet } from '@/lib/stores/fill-sheet';

/** Opens the win screen for a win that the fan has not seen. The next one waits until that screen is closed. */
export function WinWatcher() {
  const isFocused = useIsFocused();
  const isWinScreenOpen = usePathname().startsWith('/win/');
  const isWatching = isFocused && !isWinScreenOpen;
  const { data, dataUpdatedAt } = useQuery({
    ...queries.campaigns.getUnseenWin(),
    enabled: isWatching,
    staleTime: 0,
  });

  // A response restored from the disk cache can name a win that has been seen since.
  const [mountedAt] = useState(Date.now);
  const win = isWatching && dataUpdatedAt >= mountedAt ? data?.win : null;
  // Covers the time until the server has stored the win as seen.
  const openedCampaignIdsRef = useRef(new Set<string>());

  useEffect(() => {
    if (!win || openedCampaignIdsRef.current.has(win.campaignId)) return;
    openedCampaignIdsRef.current.add(win.campaignId);
    closeFillSheet();
    router.push(`/win/${win.campaignId}?winCount=${win.winCount}`);
  }, [win]);
  return null;
}
