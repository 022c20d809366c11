import type { Decision } from '@cheerline/shared/api/endpoints/policy';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCopy } from '@/hooks/app/useCopy';
import { colors } from '@/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ProfileImage } from '../ui/ProfileImage';

export function DecisionCard({ decision: { artist, summary, reason, createdAt } }: { decision: Decision }) {
  const { t, format } = useCopy();
  return (
    <Card gap="sm" onPress={artist ? () => router.push(`/artist/${artist.id}`) : undefined}>
      <Row>
        {artist ? <ProfileImage subject={artist} size={28} /> : <UsersRound size={20} color={colors.quiet} />}
        <Column isFlexible>
          <AppText variant="label" color="quiet" numberOfLines={1}>
            {artist?.name ?? t('policy.allFandoms')}
          </AppText>
        </Column>
        <AppText variant="caption" color="quiet">
          {format.date(toDayKey(new Date(createdAt)))}
        </AppText>
      </Row>
      <Column gap="none">
        <AppText variant="strong">{summary}</AppText>
        <AppText color="quiet">{reason}</AppText>
      </Column>
    </Card>
  );
}
