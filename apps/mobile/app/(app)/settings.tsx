import { useQuery } from '@tanstack/react-query';
import { AnonymitySetting } from '@/components/settings/AnonymitySetting';
import { LanguageSetting } from '@/components/settings/LanguageSetting';
import { PhoneNumberLink } from '@/components/settings/PhoneNumberLink';
import { PushSetting } from '@/components/settings/PushSetting';
import { BackHeader } from '@/components/ui/Headers';
import { RowsPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function SettingsScreen() {
  const { t } = useCopy();
  const settingsQuery = useQuery(queries.account.getSettings());
  return (
    <Screen header={<BackHeader title={t('account.settingsTitle')} fallback="/my" />}>
      <QueryView query={settingsQuery} placeholder={<RowsPlaceholder rowCount={3} />}>
        {({ isPushEnabled, isAnonymous, phoneNumber }) => (
          <>
            <PushSetting isPushEnabled={isPushEnabled} />
            <AnonymitySetting isAnonymous={isAnonymous} />
            <PhoneNumberLink phoneNumber={phoneNumber} />
          </>
        )}
      </QueryView>
      <LanguageSetting />
    </Screen>
  );
}
