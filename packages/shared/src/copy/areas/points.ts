import type { Messages } from '../language';

export const pointCopy = {} satisfies Messages;

export const pointErrors = {} satisfies Messages;
