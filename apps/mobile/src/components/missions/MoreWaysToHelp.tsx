import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import { NEW_FAN_BONUS_POINTS, NEW_FAN_BONUS_THRESHOLD } from '@cheerline/shared/rules/bonuses';
import { router } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useCopy } from '@/hooks/app/useCopy';
import { RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { Section } from '../ui/Section';

export function MoreWaysToHelp({ status: { artist, rewardedPhotoCount } }: { status: MissionStatus }) {
  const { t } = useCopy();
  if (!artist) return null;
  const remainingFanCount = NEW_FAN_BONUS_THRESHOLD - artist.newFansToday;

  return (
    <Section title={t('missions.moreWays')}>
      <RowGroup>
        <MenuRow
          icon={ImagePlus}
          title={t('missions.postPhoto')}
          description={t('missions.photoProgress', { rewardedCount: rewardedPhotoCount })}
          onPress={() => router.push('/upload')}
        />
        <MenuRow
          icon={UserRoundPlus}
          title={t('missions.inviteFriends')}
          description={t(remainingFanCount > 0 ? 'missions.newFansNeeded' : 'missions.newFanBonusWon', {
            count: remainingFanCount,
            bonus: NEW_FAN_BONUS_POINTS,
          })}
          onPress={() => router.push('/invite-friends')}
        />
      </RowGroup>
    </Section>
  );
}
