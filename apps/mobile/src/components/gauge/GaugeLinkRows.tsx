import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';
import { MenuRow } from '../ui/MenuRow';

export function OpenRoundRow({ artistId }: { artistId: string }) {
  const { t } = useCopy();
  const { data: round } = useQuery({ ...queries.gauge.getOpen(artistId), select: (gauge) => gauge.round });
  if (round === undefined) return null;
  return (
    <MenuRow
      icon={ReceiptText}
      title={t('rounds.detailsLink', { round })}
      description={t('rounds.detailsLinkHint')}
      onPress={() => router.push(`/round/${artistId}/${round}`)}
    />
  );
}

export function AllRoundsRow({ artistId }: { artistId: string }) {
  const { t } = useCopy();
  return (
    <MenuRow
      icon={History}
      title={t('rounds.allRounds')}
      description={t('rounds.allRoundsHint')}
      onPress={() => router.push(`/rounds/${artistId}`)}
    />
  );
}

export function ShareProgressRow({ artistId }: { artistId: string }) {
  const { t } = useCopy();
  return (
    <MenuRow
      icon={Share2}
      title={t('gauge.shareProgress')}
      description={t('gauge.shareProgressHint')}
      onPress={() => router.push(`/progress/${artistId}`)}
    />
  );
}
