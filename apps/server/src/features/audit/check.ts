import type { RawBuilder } from 'kysely';

/** Two queries that must agree. Each selects `keyColumns` followed by one number; a missing row counts as 0. */
export interface AuditCheck {
  name: string;
  keyColumns: string[];
  stored: RawBuilder<unknown>;
  expected: RawBuilder<unknown>;
}
