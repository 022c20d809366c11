import type { Messages } from '../language';

export const roundCopy = {} satisfies Messages;

export const roundErrors = {} satisfies Messages;
