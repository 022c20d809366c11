import type { Messages } from '../language';

export const boardCopy = {} satisfies Messages;

export const boardErrors = {} satisfies Messages;
