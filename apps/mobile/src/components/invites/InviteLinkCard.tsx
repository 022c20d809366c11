import { NEW_FAN_BONUS_POINTS } from '@cheerline/shared/rules/bonuses';
import Share2 from 'lucide-react-native/icons/share-2';
import { useCopy } from '@/hooks/app/useCopy';
import { useOwnArtist } from '@/hooks/artists/useOwnArtist';
import { useProfile } from '@/hooks/auth/useProfile';
import { useShareLink } from '@/hooks/sharing/useShare';
import { buildPublicLink } from '@/lib/api/server-url';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';

export function InviteLinkCard() {
  const { t } = useCopy();
  const route = `/invite/${useProfile().inviteCode}`;
  const artist = useOwnArtist();
  const shareLink = useShareLink();
  const invitation =
    artist?.status === 'active' ? t('account.inviteMessageWithArtist', artist) : t('account.inviteMessage');

  return (
    <Card variant="hero">
      <Column gap="xs">
        <AppText variant="eyebrow" color="accent">
          {t('account.inviteEyebrow')}
        </AppText>
        <AppText role="heading" variant="title">
          {t('account.inviteHeadline')}
        </AppText>
        <AppText color="quiet">{t('account.inviteBonus', { bonus: NEW_FAN_BONUS_POINTS })}</AppText>
      </Column>
      <Card gap="xs">
        <AppText variant="eyebrow" color="quiet">
          {t('account.inviteLinkLabel')}
        </AppText>
        <AppText selectable>{buildPublicLink(route)}</AppText>
      </Card>
      <Button
        icon={Share2}
        label={t('account.shareInvite')}
        onPress={() => shareLink({ route, message: `${invitation}\n${t('common.independenceStatement')}` })}
      />
    </Card>
  );
}
