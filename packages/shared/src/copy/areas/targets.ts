import type { Messages } from '../language';

export const targetCopy = {} satisfies Messages;

export const targetErrors = {} satisfies Messages;
