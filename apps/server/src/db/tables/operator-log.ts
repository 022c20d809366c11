import type { LocalizedText } from '@cheerline/shared/copy';
import type { Generated } from 'kysely';

export interface OperatorLogTables {
  /** Append-only. Rows with `publicSummary` form the public decision log. */
  operatorActions: {
    sequence: Generated<number>;
    operatorId: string;
    action: string;
    subjectId: string | null;
    artistId: string | null;
    publicSummary: LocalizedText | null;
    publicReason: LocalizedText | null;
    createdAt: Date;
  };
}
