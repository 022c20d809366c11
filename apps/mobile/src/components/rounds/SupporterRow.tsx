import type { Supporter } from '@cheerline/shared/api/endpoints/rounds';
import UserRound from 'lucide-react-native/icons/user-round';
import { useCopy } from '@/hooks/app/useCopy';
import { FanImage } from '../board/FanImage';
import { AppText } from '../ui/AppText';
import { MenuRow } from '../ui/MenuRow';

interface SupporterRowProps {
  supporter: Supporter;
  isOwn: boolean;
  description: string;
  amountText: string;
}

export function SupporterRow({ supporter, isOwn, description, amountText }: SupporterRowProps) {
  const { t } = useCopy();
  return (
    <MenuRow
      icon={supporter ? undefined : UserRound}
      leading={supporter && <FanImage fan={supporter} />}
      title={supporter?.nickname ?? t('rounds.anonymous')}
      description={isOwn ? `${description} · ${t('rounds.you')}` : description}
      trailing={
        <AppText variant="strong" color={isOwn ? 'accent' : 'text'} isTabular>
          {amountText}
        </AppText>
      }
    />
  );
}
