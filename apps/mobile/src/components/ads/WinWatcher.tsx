import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused, usePathname, useSegments } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { queries } from '@/lib/api/client';
import { useFillOutcome } from '@/lib/fill/fill-store';
import { closeFillSheet, useFillSheetStore } from '@/lib/stores/fill-sheet';

/** A win opens over a tab or over the receipt of the fill that won it, so it never interrupts a form. */
function useCanOpenWin(): boolean {
  const isFocused = useIsFocused();
  const segments: string[] = useSegments();
  const isFillSheetOpen = useFillSheetStore((state) => state.isOpen);
  const completedRounds = useFillOutcome()?.receipt?.completedRounds ?? [];
  return isFocused && (isFillSheetOpen ? completedRounds.length > 0 : segments.includes('(tabs)'));
}

/** Opens the win screen for a win that the fan has not seen. */
export function WinWatcher() {
  const canOpenWin = useCanOpenWin();
  const { data, dataUpdatedAt, refetch } = useQuery({
    ...queries.campaigns.getUnseenWin(),
    enabled: canOpenWin,
    staleTime: 0,
  });

  // Only Home streams the gauge, so the other tabs check when they open.
  const pathname = usePathname();
  useEffect(() => {
    if (canOpenWin) void refetch({ cancelRefetch: false });
  }, [canOpenWin, pathname, refetch]);

  // A response restored from the disk cache can name a win that has been seen since.
  const [mountedAt] = useState(Date.now);
  const win = canOpenWin && dataUpdatedAt >= mountedAt ? data?.win : null;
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
