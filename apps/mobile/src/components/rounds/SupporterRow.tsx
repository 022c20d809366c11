import type { Supporter } from '@cheerline/shared/api/endpoints/rounds';
import UserRound from 'lucide-react-native/icons/user-round';
import { useCopy } from '@/hooks/app/useCopy';
import { AppText } from '../ui/AppText';
import { MenuRow } from '../ui/MenuRow';
import { ProfileImage } from '../ui/ProfileImage';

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
      leading={supporter && <ProfileImage subject={supporter} />}
      title={supporter?.name ?? t('rounds.anonymous')}
      description={isOwn ? `${description} · ${t('rounds.you')}` : description}
      trailing={
        <AppText variant="strong" color={isOwn ? 'accent' : 'text'} isTabular>
          {amountText}
        </AppText>
      }
    />
  );
}
