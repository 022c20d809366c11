import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { spacing } from '@/theme';
import { Wordmark } from '../brand/Wordmark';
import { GaugeLine } from '../gauge/GaugeLine';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';

const ILLUSTRATION_PERCENT = 63;

export function WelcomeHero() {
  const { t } = useCopy();
  return (
    <Column gap="xl" justify="space-between" style={styles.hero}>
      <Wordmark color="onDark" />
      <Column>
        <AppText role="heading" variant="hero" color="onDark">
          {t('auth.heroTitle')}
          {'\n'}
          <AppText variant="hero" color="accentOnDark">
            {t('auth.heroHighlight')}
          </AppText>
        </AppText>
        <AppText color="quietOnDark">{t('auth.heroBody')}</AppText>
      </Column>
      <View aria-hidden>
        <GaugeLine percent={ILLUSTRATION_PERCENT} isDark />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
});
