import * as Linking from 'expo-linking';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

export function PermissionNotice({ message }: { message: string }) {
  const { t } = useCopy();
  const [areInstructionsVisible, setAreInstructionsVisible] = useState(false);

  function openSettings(): void {
    // A web page cannot open the browser's settings.
    if (Platform.OS === 'web') setAreInstructionsVisible(true);
    else void Linking.openSettings();
  }

  return (
    <>
      <Callout tone="warning" message={message} />
      <Button
        variant="secondary"
        isCompact
        icon={Settings}
        label={t('media.openSettings')}
        onPress={openSettings}
      />
      {areInstructionsVisible && <Callout message={t('media.browserSettingsHint')} />}
    </>
  );
}
