import type { Inquiry } from '@cheerline/shared/api/endpoints/inquiries';
import { normalizeSingleLineText } from '@cheerline/shared/rules/text';
import { router, type Href } from 'expo-router';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { InquiryByline } from './InquiryByline';

export function InquiryCard({ inquiry, href }: { inquiry: Inquiry; href: Href }) {
  return (
    <Card gap="sm" onPress={() => router.push(href)}>
      <InquiryByline inquiry={inquiry} />
      <AppText numberOfLines={2}>{normalizeSingleLineText(inquiry.body)}</AppText>
    </Card>
  );
}
