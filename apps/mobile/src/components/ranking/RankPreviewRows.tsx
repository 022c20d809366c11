import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';
import { AppText } from '../ui/AppText';
import { DetailRow } from '../ui/MenuRow';
import { summarizeProjection } from './bonus-text';
import { formatRank } from './result-text';

/** The rank and bonus after filling `amount`, or as they stand while `amount` is 0. */
export function RankPreviewRows({ artistId, amount }: { artistId: string; amount: number }) {
  const translator = useCopy();
  const { t } = translator;
  const hasAmount = amount > 0;
  const {
    data: preview,
    isPlaceholderData,
    isPaused,
  } = useQuery({
    ...queries.ranking.getPreview(artistId, Math.max(1, amount)),
    // Keeps the sheet's height steady while the fan types.
    placeholderData: keepPreviousData,
  });
  if (!preview || (isPlaceholderData && isPaused))
    return <DetailRow label={t('ranking.todayRank')}>–</DetailRow>;

  const { before } = preview;
  const after = hasAmount ? preview.after : before;
  const hasRisen = after.rank !== before.rank;
  function getValueColor(isGain: boolean) {
    if (isPlaceholderData) return 'quiet';
    return isGain ? 'rise' : 'text';
  }

  return (
    <>
      <DetailRow label={t('ranking.todayRank')}>
        {hasRisen && `${formatRank(translator, before.rank)} → `}
        <AppText variant="strong" color={getValueColor(hasRisen)}>
          {formatRank(translator, after.rank)}
        </AppText>
      </DetailRow>
      {before.goal && before.status !== 'eligible' && (
        <DetailRow label={t('ranking.bonusLabel')}>
          <AppText variant="strong" color={getValueColor(after.status === 'eligible')}>
            {summarizeProjection(translator, after)}
          </AppText>
        </DetailRow>
      )}
    </>
  );
}
