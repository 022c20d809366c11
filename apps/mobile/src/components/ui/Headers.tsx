import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { navigateBack } from '@/lib/device/navigation';
import { spacing } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The header of a tab: a small label over a large title. */
export function TitleHeader({
  eyebrow,
  title,
  leading,
  trailing,
}: HeaderProps & { eyebrow: string; leading?: ReactNode }) {
  return (
    <Row gap="md" style={styles.titleHeader}>
      {leading}
      <Column gap="none" isFlexible>
        <AppText variant="eyebrow" color="quiet" isTabular>
          {eyebrow}
        </AppText>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}

/** The header of a pushed screen. */
export function BackHeader({ title, trailing, fallback }: HeaderProps & { fallback?: Href }) {
  const { t } = useCopy();
  return (
    <Row gap="xs" style={styles.backHeader}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigateBack(fallback)} />
      <AppText role="heading" variant="strong" numberOfLines={2} style={styles.backTitle}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  titleHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  backHeader: {
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  backTitle: { flex: 1, fontSize: 17 },
});
