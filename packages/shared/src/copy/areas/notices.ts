import type { Messages } from '../language';

export const noticeCopy = {} satisfies Messages;

export const noticeErrors = {} satisfies Messages;
