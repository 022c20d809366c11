import { randomUUID } from 'node:crypto';
import { hashWithSecret } from '@cheerline/server/features/auth/hashing';
import type { AdReceiptVerifier } from '@cheerline/server/ports';

const SIGNING_KEY = 'cheerline-dev-ad-network';

// Receipts are signed rather than stored, so they stay valid across processes and restarts.
function signReceipt(viewId: string, userId: string): string {
  return `${viewId}.${hashWithSecret(SIGNING_KEY, viewId + userId)}`;
}

export function issueAdReceipt(userId: string): string {
  return signReceipt(randomUUID(), userId);
}

export const devAdReceiptVerifier: AdReceiptVerifier = {
  verify: (receipt, userId) => Promise.resolve(receipt === signReceipt(receipt.split('.')[0] ?? '', userId)),
};
