import { LegalDocumentScreen } from '@/components/policy/LegalDocumentScreen';

export default function TermsScreen() {
  return <LegalDocumentScreen name="terms" />;
}
