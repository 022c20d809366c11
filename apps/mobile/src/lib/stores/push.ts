import { createDeviceStore } from './persisted-store';

/** Whether the push gateway returned a token at the last registration. */
export const usePushStore = createDeviceStore('push', { hasDeviceToken: false });
