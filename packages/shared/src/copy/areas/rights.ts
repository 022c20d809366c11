import type { Messages } from '../language';

export const rightsCopy = {} satisfies Messages;

export const rightsErrors = {} satisfies Messages;
