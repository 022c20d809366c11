import { LegalDocumentScreen } from '@/components/policy/LegalDocumentScreen';

export default function PrivacyScreen() {
  return <LegalDocumentScreen name="privacy" />;
}
