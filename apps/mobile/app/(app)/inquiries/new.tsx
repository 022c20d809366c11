import { InquiryForm } from '@/components/inquiries/InquiryForm';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';

export default function NewInquiryScreen() {
  const { t } = useCopy();
  return (
    <Screen header={<BackHeader title={t('inquiries.newTitle')} fallback="/inquiries" />}>
      <InquiryForm />
    </Screen>
  );
}
