import type { PointTransaction } from '@cheerline/shared/api/endpoints/points';
import type { LucideIcon } from 'lucide-react-native';
import Gift from 'lucide-react-native/icons/gift';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import TrainFront from 'lucide-react-native/icons/train-front';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCopy } from '@/hooks/app/useCopy';
import { MISSION_ICONS } from '../missions/mission-icons';
import { AppText } from '../ui/AppText';
import { MenuRow } from '../ui/MenuRow';

const REASON_ICONS: Record<PointTransaction['reason'], LucideIcon> = {
  ...MISSION_ICONS,
  streakBonus: Gift,
  fill: TrainFront,
  photo: ImagePlus,
  photoReversal: ImageMinus,
  photoRestoration: Undo2,
};

export function PointTransactionRow({ transaction }: { transaction: PointTransaction }) {
  const { t, format } = useCopy();
  const { reason, artistName, delta, balanceAfter, createdAt } = transaction;
  return (
    <MenuRow
      icon={REASON_ICONS[reason]}
      title={t(`points.reason.${reason}`, { artistName })}
      description={t('points.timeAndBalance', { createdAt, balance: balanceAfter })}
      trailing={
        <AppText variant="strong" color={delta > 0 ? 'rise' : 'text'} isTabular>
          {delta > 0 ? '+' : '−'}
          {format.points(Math.abs(delta))}
        </AppText>
      }
    />
  );
}
