import { useQuery } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { usePushSetting } from '@/hooks/notifications/usePushSetting';
import { queries } from '@/lib/api/client';
import { PermissionNotice } from '../media/PermissionNotice';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

export function PushSetting({ isPushEnabled }: { isPushEnabled: boolean }) {
  const { t } = useCopy();
  const isOnline = useIsOnline();
  const { data: features } = useQuery(queries.system.getFeatures());
  const setting = usePushSetting(isPushEnabled);
  if (features?.push === false) return <Callout message={t('notifications.pushUnavailable')} />;

  return (
    <Card>
      <SwitchRow
        label={t('notifications.pushLabel')}
        description={t(
          setting.hasPushGateway ? 'notifications.pushHint' : 'notifications.pushOtherDeviceHint',
        )}
        value={setting.isEnabled}
        isDisabled={!isOnline || setting.isSaving}
        onChange={setting.setEnabled}
      />
      {setting.isDenied && <PermissionNotice message={t('notifications.pushDenied')} />}
    </Card>
  );
}
