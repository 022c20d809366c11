import type { Messages } from '../language';

export const accountCopy = {} satisfies Messages;

export const accountErrors = {} satisfies Messages;
