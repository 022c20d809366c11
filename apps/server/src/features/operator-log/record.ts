import type { Endpoints } from '@cheerline/shared/api';
import type { LocalizedText } from '@cheerline/shared/copy';
import type { Transaction } from '../../db/database';

interface OperatorAction {
  operatorId: string;
  /** The endpoint that performed the action. */
  action: keyof Endpoints;
  subjectId: string | null;
  createdAt: Date;
  /** Required for an action that affects a fandom. It is published, so it must hold no personal data. */
  publicDecision?: { artistId: string | null; summary: LocalizedText; reason: string | LocalizedText };
}

/** Appends to the operator log, inside the transaction that performs the action. */
export async function recordOperatorAction(
  trx: Transaction,
  { publicDecision, ...action }: OperatorAction,
): Promise<void> {
  const reason = publicDecision?.reason;
  await trx
    .insertInto('operatorActions')
    .values({
      ...action,
      artistId: publicDecision?.artistId,
      publicSummary: publicDecision?.summary,
      publicReason: typeof reason === 'string' ? { en: reason, ko: reason } : reason,
    })
    .execute();
}
