import type { Messages } from '../language';

export const rankingCopy = {} satisfies Messages;

export const rankingErrors = {} satisfies Messages;
