import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, spacing } from '@/theme';
import { AppText } from '../ui/AppText';
import { TapTarget } from '../ui/TapTarget';

export function IndependenceNote() {
  const { t } = useCopy();
  return (
    <TapTarget style={styles.note} onPress={() => router.push('/independence')}>
      <View>
        <ShieldCheck size={16} color={colors.quiet} />
      </View>
      <AppText variant="caption" color="quiet">
        {t('common.independenceStatement')}{' '}
        <AppText variant="caption" color="quiet" style={styles.link}>
          {t('common.learnMore')}
        </AppText>
      </AppText>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: spacing.sm },
  link: { textDecorationLine: 'underline' },
});
