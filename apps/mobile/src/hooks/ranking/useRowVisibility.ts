import { useEffect, useState } from 'react';

/** FlashList reports visible rows after 250 ms, and reports nothing when the header fills the screen. */
const FIRST_REPORT_TIMEOUT_MS = 600;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 75 };

/** Tracks whether the list row at `rowIndex` is on screen. An index of -1 is never visible. */
export function useRowVisibility(rowIndex: number) {
  // Indexes rather than ids, because the list reports no change when visible rows are only reordered.
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[] | null>(null);
  const isListed = rowIndex !== -1;

  useEffect(() => {
    if (!isListed) return;
    const timer = setTimeout(() => setVisibleIndexes((indexes) => indexes ?? []), FIRST_REPORT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isListed]);

  return {
    isVisible: isListed && (visibleIndexes?.includes(rowIndex) ?? true),
    listProps: {
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: ({ viewableItems }: { viewableItems: { index: number | null }[] }) =>
        setVisibleIndexes(viewableItems.map((item) => item.index)),
    },
  };
}
