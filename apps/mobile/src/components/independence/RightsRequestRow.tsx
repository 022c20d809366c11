import type { RightsSubjectKey } from '@cheerline/shared/api/endpoints/rights';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useCopy } from '@/hooks/app/useCopy';
import { RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';

/** Without `subject`, the requester chooses one first. */
export function RightsRequestMenuRow({ subject }: { subject?: RightsSubjectKey }) {
  const { t } = useCopy();
  return (
    <MenuRow
      icon={Mail}
      title={t('rights.entryTitle')}
      description={t('rights.entryHint')}
      onPress={() => router.push({ pathname: '/rights-request', params: subject })}
    />
  );
}

export function RightsRequestRow(subject: RightsSubjectKey) {
  return (
    <RowGroup>
      <RightsRequestMenuRow subject={subject} />
    </RowGroup>
  );
}
