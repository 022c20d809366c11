import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/lib/api/client';
import { invalidateScopes } from '@/lib/api/query-client';
import { useCopy } from '../app/useCopy';
import { useIsOnline } from '../app/useIsOnline';
import { useProfile } from '../auth/useProfile';

/** Copies the app's language to the account, where it selects the language of pushes. */
export function useLanguageSync(): void {
  const { language } = useCopy();
  const accountLanguage = useProfile().language;
  const isOnline = useIsOnline();
  const { mutate: updateSettings } = useMutation({
    mutationFn: api.updateAccountSettings,
    onSuccess: () => invalidateScopes('profile'),
  });

  useEffect(() => {
    if (isOnline && language !== accountLanguage) updateSettings({ body: { language } });
  }, [isOnline, language, accountLanguage, updateSettings]);
}
