import type { ModeratedAccount } from '@cheerline/shared/api/endpoints/moderation';
import { useCopy } from '@/hooks/app/useCopy';
import { FanImage } from '../board/FanImage';
import { AppText } from '../ui/AppText';
import { MenuRow } from '../ui/MenuRow';

export function AccountRow({ account, onPress }: { account: ModeratedAccount; onPress?: () => void }) {
  const { t } = useCopy();
  const isSuspended = account.suspensionReason !== null;
  return (
    <MenuRow
      leading={<FanImage fan={account} />}
      title={account.nickname}
      description={
        <>
          {account.email}
          {(isSuspended || account.role === 'operator') && (
            <AppText variant="label" color={isSuspended ? 'error' : 'quiet'}>
              {'\n'}
              {t(isSuspended ? 'moderation.suspendedLabel' : 'moderation.operatorLabel')}
            </AppText>
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
