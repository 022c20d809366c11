import type { Language } from '@cheerline/shared/copy';
import type { DayKey } from '@cheerline/shared/rules/calendar';
import type { Generated } from 'kysely';

export interface AccountTables {
  /** A deleted account keeps its row, without personal data, so that the ledgers stay whole. */
  users: {
    id: Generated<string>;
    email: string | null;
    emailHash: string | null;
    nickname: string | null;
    /** `nickname` with case and width folded. */
    nicknameKey: string | null;
    birthDate: DayKey | null;
    artistId: string | null;
    artistChangedAt: Date | null;
    points: Generated<number>;
    role: Generated<'fan' | 'operator'>;
    inviteCode: string | null;
    invitedBy: string | null;
    isNewFanCounted: Generated<boolean>;
    /** Set on a rejoined account: the KST day on which its address last deleted an account. */
    previousDeletionDay: DayKey | null;
    photoUrl: string | null;
    /** A verified number in E.164 format. */
    phoneNumber: string | null;
    language: Language;
    termsVersion: number;
    termsAcceptedAt: Date;
    suspensionReason: string | null;
    pushToken: string | null;
    /** The session that registered `pushToken`. Pushes stop when that session ends. */
    pushSessionHash: string | null;
    isPushEnabled: Generated<boolean>;
    /** Hides the nickname in supporter lists. */
    isAnonymous: Generated<boolean>;
    createdAt: Date;
    deleted: Generated<boolean>;
  };
  /** Successful invites by inviter. It is not a `users` column, so counting needs no second user lock. */
  inviteCounts: { userId: string; inviteCount: number };
  deletedIdentities: { emailHash: string; deletedAt: Date; wasSuspended: boolean };
  /** `userId` is null between verification and sign-up. */
  sessions: { tokenHash: string; userId: string | null; inviteCode: string | null; expiresAt: Date };
  verificationCodes: {
    linkTokenHash: string;
    purpose: string;
    recipientHash: string;
    codeHash: string;
    payload: object;
    failedAttemptCount: Generated<number>;
    expiresAt: Date;
  };
  quotaEvents: { id: Generated<string>; quotaName: string; subject: string; expiresAt: Date };
}
