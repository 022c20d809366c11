import type { Messages } from '../language';

export const inquiryCopy = {} satisfies Messages;

export const inquiryErrors = {} satisfies Messages;
