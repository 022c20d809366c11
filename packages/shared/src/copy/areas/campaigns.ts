import type { Messages } from '../language';

export const campaignCopy = {} satisfies Messages;

export const campaignErrors = {} satisfies Messages;
