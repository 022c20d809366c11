import type { Inquiry } from '@cheerline/shared/api/endpoints/inquiries';
import { useCopy } from '@/hooks/app/useCopy';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { InquiryByline } from './InquiryByline';
import { InquiryImage } from './InquiryImage';

/** The reply comes first, because the images of an inquiry can fill several screens. */
export function InquiryThread({ inquiry }: { inquiry: Inquiry }) {
  const { t, format } = useCopy();
  return (
    <>
      {inquiry.answeredAt !== null && (
        <Card variant="hero" gap="sm">
          <Row justify="space-between" canWrap>
            <AppText variant="eyebrow" color="accent">
              {t('inquiries.replyHeading')}
            </AppText>
            <AppText variant="caption" color="quiet">
              {format.dateTime(inquiry.answeredAt)}
            </AppText>
          </Row>
          <AppText selectable>{inquiry.reply}</AppText>
        </Card>
      )}
      <Card gap="sm">
        <InquiryByline inquiry={inquiry} />
        <AppText selectable>{inquiry.body}</AppText>
        {inquiry.imageUrls.map((url, index) => (
          <InquiryImage key={url} url={url} alt={t('inquiries.attachment', { position: index + 1 })} />
        ))}
      </Card>
    </>
  );
}
