import type { InboxItem } from '@cheerline/shared/api/endpoints/notifications';
import { router } from 'expo-router';
import { useCopy } from '@/hooks/app/useCopy';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';

export function InboxItemCard({ item }: { item: InboxItem }) {
  const { t, format, language } = useCopy();
  return (
    <Card variant={item.isRead ? 'plain' : 'hero'} gap="xs" onPress={() => router.push(item.link)}>
      <Row justify="space-between">
        <AppText variant="caption" color="quiet">
          {format.dateTime(item.createdAt)}
        </AppText>
        {!item.isRead && <Badge tone="accentOnTint" label={t('notifications.unread')} />}
      </Row>
      <AppText variant="strong">{item.title[language]}</AppText>
      <AppText color="quiet">{item.body[language]}</AppText>
    </Card>
  );
}
