export interface ChartDay {
  rank: number | null;
  rankBonusGiven: boolean;
}

export interface ChartSize {
  width: number;
  height: number;
}

/** Keeps the markers inside the drawing area. */
const CHART_INSET = 9;

/** Lays out two or more consecutive days with the best rank on top. Returns null when no day has a rank. */
export function layOutRankChart(days: ChartDay[], { width, height }: ChartSize) {
  const ranks = days.flatMap((day) => day.rank ?? []);
  if (ranks.length === 0) return null;
  const bestRank = Math.min(...ranks);
  const worstRank = Math.max(...ranks);

  const markers = days.flatMap(({ rank, rankBonusGiven }, index) => {
    if (rank === null) return [];
    const verticalRatio = bestRank === worstRank ? 0.5 : (rank - bestRank) / (worstRank - bestRank);
    return {
      index,
      rankBonusGiven,
      x: CHART_INSET + (index / (days.length - 1)) * (width - 2 * CHART_INSET),
      y: CHART_INSET + verticalRatio * (height - 2 * CHART_INSET),
    };
  });
  // The line breaks at a day without a rank.
  const path = markers
    .map(
      ({ index, x, y }, markerIndex) =>
        `${markers[markerIndex - 1]?.index === index - 1 ? 'L' : 'M'}${x} ${y}`,
    )
    .join(' ');
  return { width, height, bestRank, worstRank, markers, path };
}

export type ChartLayout = NonNullable<ReturnType<typeof layOutRankChart>>;
