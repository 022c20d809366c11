import type { Inquiry, InquiryReview } from '@cheerline/shared/api/endpoints/inquiries';
import { useCopy } from '@/hooks/app/useCopy';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';

const STATUS_TONES = { open: 'warning', answered: 'rise' } as const;

/** The time and status of an inquiry and, for an operator, its sender. */
export function InquiryByline({ inquiry }: { inquiry: Inquiry | InquiryReview }) {
  const { t, format } = useCopy();
  const sentAt = format.dateTime(inquiry.createdAt);
  return (
    <Row justify="space-between">
      <AppText variant="caption" color="quiet">
        {'nickname' in inquiry ? `${inquiry.nickname} · ${sentAt}` : sentAt}
      </AppText>
      <Badge tone={STATUS_TONES[inquiry.status]} label={t(`inquiries.${inquiry.status}`)} />
    </Row>
  );
}
