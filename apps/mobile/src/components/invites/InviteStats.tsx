import { NEW_FAN_BONUS_THRESHOLD } from '@cheerline/shared/rules/bonuses';
import { useQuery } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';
import { queries } from '@/lib/api/client';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardPlaceholder } from '../ui/Placeholders';
import { QueryView } from '../ui/QueryView';
import { StatRow } from '../ui/StatRow';

export function InviteStats() {
  const { t, format } = useCopy();
  const { artistId } = useProfile();
  const inviteCountQuery = useQuery(queries.account.getInviteCount());
  const { data: gauge } = useQuery({ ...queries.gauge.getOpen(artistId ?? ''), enabled: artistId !== null });
  const newFanProgress = gauge && `${format.number(gauge.newFansToday)} / ${NEW_FAN_BONUS_THRESHOLD}`;

  return (
    <QueryView query={inviteCountQuery} placeholder={<CardPlaceholder bodyHeight={48} />}>
      {({ inviteCount }) => (
        <Card>
          <StatRow
            stats={[
              { label: t('account.inviteCount'), value: format.number(inviteCount) },
              { label: t('account.newFansToday'), value: newFanProgress },
            ]}
          />
          <AppText variant="caption" color="quiet">
            {t('account.inviteRule')}
          </AppText>
        </Card>
      )}
    </QueryView>
  );
}
