import * as Linking from 'expo-linking';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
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
      <Callout
        tone="warning"
        message={message}
        action={{ label: t('media.openSettings'), onPress: openSettings }}
      />
      {areInstructionsVisible && <Callout message={t('media.browserSettingsHint')} />}
    </>
  );
}
