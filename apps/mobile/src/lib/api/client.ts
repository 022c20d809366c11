import { createApiClient } from '@cheerline/shared/api/client';
import { createQueries } from '@cheerline/shared/queries';
import { getCurrentTranslator } from '../stores/language';
import { synchronizeServerClock } from '../stores/server-clock';
import { useTokenStore } from '../stores/session';
import { SERVER_URL } from './server-url';
import { endSession } from './session';

export const api = createApiClient({
  baseUrl: SERVER_URL,
  getToken: () => useTokenStore.getState().token,
  getLanguage: () => getCurrentTranslator().language,
  onServerTime: synchronizeServerClock,
  onUnauthorized: (rejectedToken) => {
    if (rejectedToken === useTokenStore.getState().token) void endSession();
  },
});

export const queries = createQueries(api);
