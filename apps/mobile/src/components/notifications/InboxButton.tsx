import { formatCappedCount, UNREAD_COUNT_CAP } from '@cheerline/shared/rules/capped-count';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { useFocusSubscription } from '@/hooks/app/useFocusSubscription';
import { queries } from '@/lib/api/client';
import { colors, radii, spacing } from '@/theme';
import { AppText } from '../ui/AppText';
import { TapTarget } from '../ui/TapTarget';

/** A fan without push permission learns of new items only by polling. */
const POLL_INTERVAL_MS = 60_000;

export function InboxButton() {
  const { t } = useCopy();
  const { data } = useQuery({
    ...queries.notifications.getUnreadCount(),
    ...useFocusSubscription(),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const unreadCount = data?.unreadCount ? formatCappedCount(data.unreadCount, UNREAD_COUNT_CAP) : null;

  return (
    <TapTarget
      aria-label={
        unreadCount === null
          ? t('notifications.inboxTitle')
          : t('notifications.inboxWithUnread', { unreadCount })
      }
      onPress={() => router.push('/inbox')}
      style={styles.button}
    >
      <Bell size={24} color={colors.text} />
      {unreadCount !== null && (
        <View style={styles.badge}>
          <AppText
            variant="label"
            color="onDark"
            align="center"
            allowFontScaling={false}
            style={styles.badgeText}
          >
            {unreadCount}
          </AppText>
        </View>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  badgeText: { fontSize: 11 },
});
