import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import type { CopyKey } from '@cheerline/shared/copy';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';
import { colors, radii, spacing } from '@/theme';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/Layout';
import { ProfileImage } from '../../ui/ProfileImage';

const MONOGRAM_SIZE = 64;

function selectMessageKey(score: number): CopyKey {
  if (score >= 90) return 'missions.compatHigh';
  return score >= 75 ? 'missions.compatMedium' : 'missions.compatLow';
}

/** Uses the monogram, because a shared image must not redistribute anyone's photo. */
function NamedMonogram({ id, name }: { id: string; name: string }) {
  return (
    <Column gap="xs" align="center" isFlexible>
      <ProfileImage subject={{ id, name, imageUrl: null }} size={MONOGRAM_SIZE} />
      <AppText variant="label" align="center" style={styles.name}>
        {name}
      </AppText>
    </Column>
  );
}

export function CompatibilityDetails({ status: { artist, compat } }: { status: MissionStatus }) {
  const { t } = useCopy();
  const profile = useProfile();
  if (!artist || compat === null) return null;
  return (
    <>
      <Row gap="none" align="flex-start">
        <NamedMonogram id={profile.id} name={profile.nickname} />
        <Row gap="xs" style={styles.connector}>
          <View style={styles.line} />
          <Heart size={32} color={colors.accent} fill={colors.accent} />
          <View style={styles.line} />
        </Row>
        <NamedMonogram id={artist.id} name={artist.name} />
      </Row>
      <AppText variant="strong" align="center">
        {t(selectMessageKey(compat))}
      </AppText>
      <AppText variant="caption" color="quiet" align="center">
        {t('missions.compatBasis')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: 'stretch' },
  connector: { width: MONOGRAM_SIZE, height: MONOGRAM_SIZE },
  line: { flex: 1, height: spacing.xs, borderRadius: radii.full, backgroundColor: colors.accentBorder },
});
