import type { ModeratedAccount } from '@cheerline/shared/api/endpoints/moderation';
import { useState } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { RowGroup } from '../ui/Card';
import { DetailRow } from '../ui/MenuRow';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { NicknameResetForm, SuspensionForm } from './AccountForms';
import { AccountRow } from './AccountRow';

export function AccountReview({ account }: { account: ModeratedAccount }) {
  const { t, format } = useCopy();
  const [tab, setTab] = useState<'suspension' | 'nickname'>('suspension');
  return (
    <>
      <RowGroup>
        <AccountRow account={account} />
        <DetailRow label={t('moderation.joined')}>{format.localDate(account.createdAt)}</DetailRow>
      </RowGroup>
      <SegmentedTabs
        value={tab}
        onChange={setTab}
        options={[
          { value: 'suspension', label: t('moderation.suspensionTab') },
          { value: 'nickname', label: t('moderation.nicknameTab') },
        ]}
      />
      {tab === 'suspension' ? <SuspensionForm account={account} /> : <NicknameResetForm account={account} />}
    </>
  );
}
