import type { Notice } from '@cheerline/shared/api/endpoints/notices';
import { useCopy } from '@/hooks/app/useCopy';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';

export function NoticeArticle({ notice }: { notice: Notice }) {
  const { t, format } = useCopy();
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="eyebrow" color="accent">
          {format.localDate(notice.publishedAt)}
        </AppText>
        <AppText role="heading" variant="heading">
          {notice.title}
        </AppText>
      </Column>
      <AppText selectable>{notice.body}</AppText>
      {notice.editedAt !== null && (
        <AppText variant="caption" color="quiet">
          {t('notices.editedOn', { editedAt: notice.editedAt })}
        </AppText>
      )}
    </Card>
  );
}
