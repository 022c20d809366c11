import type { Decision, OperatorAction } from '@cheerline/shared/api/endpoints/policy';
import type { Page, PageQuery } from '@cheerline/shared/api/schemas';
import type { Language } from '@cheerline/shared/copy';
import { operatorActionLabels } from '@cheerline/shared/copy/operator-actions';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../db/database';
import { mapPage, paginateBySequence } from '../../db/pagination';

/** Names are looked up rather than stored, so that the append-only log keeps none of a deleted account. */
const SUBJECT_NAME = sql<string | null>`coalesce(
  (select nickname from users where id in (
    log.subject_id,
    (select user_id from photos where id = log.subject_id),
    (select user_id from inquiries where id = log.subject_id)
  )),
  (select name from artists where id = (select artist_id from campaigns where id = log.subject_id)),
  (select name from artist_requests where id = log.subject_id),
  (select reference from rights_requests where id = log.subject_id),
  (select title from notices where id = log.subject_id)
)`;

/** The public part of the log. It names neither the operator nor a requester. */
export async function listDecisions(
  db: Database,
  page: PageQuery,
  language: Language,
): Promise<Page<Decision>> {
  const query = db
    .selectFrom('operatorActions')
    .leftJoin('artists', 'artists.id', 'operatorActions.artistId')
    .select(['sequence', 'publicSummary', 'publicReason', 'operatorActions.createdAt'])
    .select(['artistId', 'name', 'imageUrl'])
    .where('publicSummary', 'is not', null)
    .$narrowType<{ publicSummary: NotNull; publicReason: NotNull }>();
  return mapPage(await paginateBySequence(query, page, 'desc'), ({ artistId, name, imageUrl, ...row }) => ({
    id: String(row.sequence),
    artist: artistId === null || name === null ? null : { id: artistId, name, imageUrl },
    summary: row.publicSummary[language],
    reason: row.publicReason[language],
    createdAt: row.createdAt.toISOString(),
  }));
}

export async function listOperatorActions(
  db: Database,
  page: PageQuery,
  language: Language,
): Promise<Page<OperatorAction>> {
  const query = db
    .selectFrom('operatorActions as log')
    .select(['sequence', 'action', 'publicSummary', 'publicReason', 'createdAt'])
    .select((eb) => [
      eb.selectFrom('users').select('nickname').whereRef('id', '=', 'log.operatorId').as('operatorNickname'),
      SUBJECT_NAME.as('subjectName'),
    ]);
  return mapPage(await paginateBySequence(query, page, 'desc'), (row) => {
    const label = operatorActionLabels[row.action]?.[language] ?? row.action;
    return {
      id: String(row.sequence),
      operatorNickname: row.operatorNickname,
      summary: row.publicSummary?.[language] ?? [label, row.subjectName].filter(Boolean).join(' · '),
      publicReason: row.publicReason?.[language] ?? null,
      createdAt: row.createdAt.toISOString(),
    };
  });
}
