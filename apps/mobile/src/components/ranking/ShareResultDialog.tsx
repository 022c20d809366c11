import type { DailyResult } from '@cheerline/shared/api/endpoints/ranking';
import { RANK_BONUS_POINTS } from '@cheerline/shared/rules/bonuses';
import Share2 from 'lucide-react-native/icons/share-2';
import { useCopy } from '@/hooks/app/useCopy';
import { useShareCard } from '@/hooks/sharing/useShare';
import { ShareCard } from '../sharing/ShareCard';
import { Dialog } from '../ui/Dialog';
import { StatRow } from '../ui/StatRow';

/** For a `result` that earned the bonus. */
export function ShareResultDialog({ result, onClose }: { result: DailyResult; onClose: () => void }) {
  const { t, format } = useCopy();
  const { dayKey, artistName, previousRank, rank } = result;
  const { cardRef, shareCard, isSharing } = useShareCard(`rank-${dayKey}`);
  return (
    <Dialog
      title={t('ranking.shareTitle')}
      confirm={{ label: t('ranking.shareImage'), icon: Share2, isLoading: isSharing, onPress: shareCard }}
      cancelLabel={t('common.close')}
      onCancel={onClose}
    >
      <ShareCard
        ref={cardRef}
        eyebrow={t('ranking.bonusTitle')}
        title={artistName}
        subtitle={format.date(dayKey)}
      >
        <StatRow
          stats={[
            { label: t('ranking.rankLabel'), value: t('ranking.rankMove', { previousRank, rank }) },
            { label: t('ranking.bonusLabel'), value: `+${format.points(RANK_BONUS_POINTS)}` },
          ]}
        />
      </ShareCard>
    </Dialog>
  );
}
