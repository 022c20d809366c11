import type { Messages } from '../language';

export const moderationCopy = {} satisfies Messages;

export const moderationErrors = {} satisfies Messages;
