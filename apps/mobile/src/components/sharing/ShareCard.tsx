import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, radii, spacing } from '@/theme';
import { BrandGradient } from '../brand/BrandGradient';
import { Wordmark } from '../brand/Wordmark';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';

interface ShareCardProps {
  /** The `cardRef` of `useShareCard`. */
  ref: Ref<View>;
  eyebrow: string;
  title: string;
  subtitle?: string;
  /** For pictures, use React Native's `Image`; view-shot distorts expo-image in a browser. */
  children?: ReactNode;
}

/** The frame of every card that is shared as an image. It always carries the independence statement. */
export function ShareCard({ ref, eyebrow, title, subtitle, children }: ShareCardProps) {
  const { t } = useCopy();
  return (
    <View style={styles.roundedFrame}>
      {/* The captured view is opaque and square, since messengers show transparent corners as black. */}
      <View ref={ref} collapsable={false} testID="share-card" style={styles.card}>
        <BrandGradient style={styles.section}>
          <AppText variant="eyebrow" color="onDark">
            {eyebrow}
          </AppText>
          <AppText variant="title" color="onDark">
            {title}
          </AppText>
          {subtitle !== undefined && <AppText color="onDark">{subtitle}</AppText>}
        </BrandGradient>
        {children ? <Column style={[styles.section, styles.body]}>{children}</Column> : null}
        <View style={styles.section}>
          <Wordmark />
          <AppText variant="caption" color="quiet">
            {t('common.independenceStatement')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  roundedFrame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  card: { backgroundColor: colors.card },
  section: { gap: spacing.xs, padding: spacing.lg },
  body: { gap: spacing.md, borderBottomWidth: 1, borderColor: colors.border },
});
