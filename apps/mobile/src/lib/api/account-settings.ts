import type { AccountSettings, SettingsUpdate } from '@cheerline/shared/api/endpoints/account';
import { api, queries } from './client';
import { queryClient } from './query-client';

export async function setAccountSettings(settings: AccountSettings): Promise<void> {
  const { queryKey } = queries.account.getSettings();
  // A request that started before this write would overwrite it with older data.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, settings);
}

export async function saveAccountSettings(changes: SettingsUpdate): Promise<void> {
  await setAccountSettings(await api.updateAccountSettings({ body: changes }));
}
