import type { Language } from '@cheerline/shared/copy';
import type {
  RequesterRole,
  RightsOutcome,
  RightsRemedy,
  RightsSubjectType,
} from '@cheerline/shared/rules/rights';
import type { Generated } from 'kysely';

export interface RightsTables {
  rightsRequests: {
    id: Generated<string>;
    sequence: Generated<number>;
    reference: string;
    /** A keyed hash of the form and its code, which identifies a retry after the code is spent. */
    submissionHash: string;
    requesterName: string;
    requesterRole: RequesterRole;
    /** Erased when the decision mail is queued. */
    email: string | null;
    language: Language;
    subjectType: RightsSubjectType;
    /** Has no foreign key, because the request outlives a deleted photo. */
    subjectId: string;
    artistId: string;
    remedy: RightsRemedy;
    explanation: string;
    status: Generated<'open' | 'answered'>;
    outcome: RightsOutcome | null;
    reason: string | null;
    createdAt: Date;
    answeredAt: Date | null;
  };
  /** Counters maintained by triggers, so that reading them never scans a growing table. */
  publicTotals: {
    name: 'adsWon' | 'winningFandoms' | 'rightsRequestsReceived' | 'rightsRequestsAnswered';
    total: number;
  };
}
