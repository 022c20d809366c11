import { useEffect, useState } from 'react';

/** FlashList reports nothing when the header fills the screen. */
const FIRST_REPORT_TIMEOUT_MS = 600;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 75, minimumViewTime: 100 };

/** Tracks the rows on screen by index, because the list reports no change when they are only reordered. */
export function useVisibleRows() {
  const [visibleIndexes, setVisibleIndexes] = useState<number[] | null>(null);
  const [firstIndex, setFirstIndex] = useState(0);

  useEffect(() => {
    const timer = setTimeout(() => setVisibleIndexes((indexes) => indexes ?? []), FIRST_REPORT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  function onViewableItemsChanged({ viewableItems }: { viewableItems: { index: number | null }[] }) {
    const indexes = viewableItems.flatMap((item) => item.index ?? []);
    setVisibleIndexes(indexes);
    // No row counts as visible during a fast scroll.
    if (indexes.length > 0) setFirstIndex(Math.min(...indexes));
  }

  return {
    firstIndex,
    isVisible: (index: number) => visibleIndexes?.includes(index) ?? true,
    listProps: { viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged },
  };
}
