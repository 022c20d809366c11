import { createHmac, hash, randomBytes } from 'node:crypto';
import { canonicalizeEmail } from '@cheerline/shared/rules/accounts';

const TOKEN_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** Tokens have 256 random bits, so an unkeyed hash cannot be reversed. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Hashes a guessable value, such as a code or phone number, with the server's secret. */
export function hashWithSecret(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url');
}

export function hashEmail(secret: string, email: string): string {
  return hashWithSecret(secret, canonicalizeEmail(email));
}
