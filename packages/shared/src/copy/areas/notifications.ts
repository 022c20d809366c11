import type { Messages } from '../language';

export const notificationCopy = {} satisfies Messages;

export const notificationErrors = {} satisfies Messages;
