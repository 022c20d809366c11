import type { Messages } from '../language';

export const policyCopy = {} satisfies Messages;

export const policyErrors = {} satisfies Messages;
