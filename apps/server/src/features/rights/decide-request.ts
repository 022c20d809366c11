import { ApiError, createFieldError } from '@cheerline/shared/api';
import type { RightsDecision } from '@cheerline/shared/api/endpoints/rights';
import { getTranslator } from '@cheerline/shared/copy';
import { OUTCOMES_BY_SUBJECT_TYPE } from '@cheerline/shared/rules/rights';
import type { Selectable } from 'kysely';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import { enqueueJob } from '../../db/job-queue';
import { createNotFoundError } from '../../db/not-found';
import type { Tables } from '../../db/tables';
import type { AppSettings } from '../../settings';
import { getArtist } from '../artists/artists';
import { correctArtist, setArtistStatus } from '../artists/edit-artist';
import { removePhoto } from '../board/visibility';
import { composeMail } from '../mail/mail';
import { recordOperatorAction } from '../operator-log/record';
import { withdrawAndLogDesign } from './design-withdrawal';
import { findSubjectItem } from './subjects';

type OpenRequest = Selectable<Tables['rightsRequests']> & { email: string };

async function lockOpenRequest(trx: Transaction, requestId: string): Promise<OpenRequest> {
  const { email, ...request } = await trx
    .selectFrom('rightsRequests')
    .selectAll()
    .where('id', '=', requestId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
  // Only an open request has an address.
  if (email === null) throw new ApiError(409, 'requestAlreadyDecided');
  return { ...request, email };
}

async function resolvePhotoId(
  trx: Transaction,
  request: OpenRequest,
  photoId?: string | null,
): Promise<string> {
  if (request.subjectType === 'photo') return request.subjectId;
  const photo = photoId && (await findSubjectItem(trx, { subjectType: 'photo', subjectId: photoId }));
  if (!photo || photo.artistId !== request.artistId)
    throw createFieldError(400, 'photoId', 'rightsPhotoRequired');
  return photoId;
}

async function applyOutcome(
  trx: Transaction,
  request: OpenRequest,
  decision: RightsDecision,
  { operatorId, now }: { operatorId: string; now: Date },
): Promise<void> {
  const { reason } = decision;
  const artistEdit = { operatorId, artistId: request.artistId, now };
  switch (decision.outcome) {
    case 'correctArtist':
      if (!(await correctArtist(trx, artistEdit, decision)))
        throw new ApiError(400, 'artistDetailsUnchanged');
      return;
    case 'hideArtist':
      return setArtistStatus(trx, artistEdit, { status: 'hidden', reason });
    case 'restoreArtist':
      return setArtistStatus(trx, artistEdit, { status: 'active', reason });
    case 'withdrawDesign':
      return withdrawAndLogDesign(trx, { operatorId, campaignId: request.subjectId, reason, now });
    case 'removePhoto':
      return removePhoto(trx, { photoId: await resolvePhotoId(trx, request, decision.photoId), now });
    case 'decline':
      return;
  }
}

async function enqueueDecisionMail(
  trx: Transaction,
  settings: AppSettings,
  { email, language, reference, artistId }: OpenRequest,
  { outcome, reason }: RightsDecision,
): Promise<void> {
  const { t } = getTranslator(language);
  const { name } = await getArtist(trx, artistId);
  const values = {
    reference,
    name,
    reason,
    outcome: t(`rights.${outcome}Outcome`),
    contact: settings.operatorContact,
  };
  const mail = composeMail(settings, language, {
    to: email,
    subject: t('rights.decisionMailSubject', values),
    paragraphs: [t('rights.decisionMailBody', values)],
  });
  await enqueueJob(trx, 'sendMail', mail);
}

export async function decideRightsRequest(
  context: AppContext,
  { operatorId, requestId }: { operatorId: string; requestId: string },
  decision: RightsDecision,
): Promise<void> {
  const { outcome, reason } = decision;
  await context.db.transaction().execute(async (trx) => {
    const request = await lockOpenRequest(trx, requestId);
    if (!OUTCOMES_BY_SUBJECT_TYPE[request.subjectType].includes(outcome))
      throw createFieldError(400, 'outcome', 'rightsOutcomeNotApplicable');

    const now = context.clock.now();
    await applyOutcome(trx, request, decision, { operatorId, now });
    await trx
      .updateTable('rightsRequests')
      .set({ status: 'answered', outcome, reason, answeredAt: now, email: null })
      .where('id', '=', requestId)
      .execute();
    await enqueueDecisionMail(trx, context.settings, request, decision);
    await recordOperatorAction(trx, {
      operatorId,
      action: 'decideRightsRequest',
      subjectId: requestId,
      createdAt: now,
    });
  });
}
