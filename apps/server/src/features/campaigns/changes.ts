import { isDeepStrictEqual } from 'node:util';
import { getTranslator, localize, type LocalizedText, type Translator } from '@cheerline/shared/copy';
import { formatBooking, formatCampaignDates, getStationName } from '@cheerline/shared/copy/campaign-text';
import type { CampaignChangeKind } from '@cheerline/shared/rules/campaigns';
import type { Transaction } from '../../db/database';
import { publishNotification } from '../notifications/publish';
import type { CampaignRow } from './select-campaigns';

interface CampaignChange {
  kind: CampaignChangeKind;
  before: CampaignRow;
  after: CampaignRow;
  reason: string | null;
  now: Date;
}

function renderInEachLanguage(renderText: (translator: Translator) => string): LocalizedText {
  return { en: renderText(getTranslator('en')), ko: renderText(getTranslator('ko')) };
}

function listVisibleDifferences(translator: Translator, before: CampaignRow, after: CampaignRow): string[] {
  const { t } = translator;
  const getName = ({ stationSign }: CampaignRow) => stationSign && getStationName(translator, stationSign);
  const differences: string[] = [];

  if (before.stationSign?.name !== after.stationSign?.name)
    differences.push(t('campaigns.stationChanged', { before: getName(before), after: getName(after) }));
  else if (before.location !== after.location || !isDeepStrictEqual(before.stationSign, after.stationSign))
    differences.push(t('campaigns.locationChanged'));

  const dates = {
    before: formatCampaignDates(translator, before),
    after: formatCampaignDates(translator, after),
  };
  if (dates.before !== dates.after) differences.push(t('campaigns.datesChanged', dates));

  if (before.designUrl !== after.designUrl) differences.push(t('campaigns.designChanged'));
  else if (before.rightsBasis !== after.rightsBasis) differences.push(t('campaigns.rightsBasisChanged'));
  return differences;
}

/** False when only the private licence note or the spelling of a listed station differs. */
export function hasVisibleDifference(before: CampaignRow, after: CampaignRow): boolean {
  return listVisibleDifferences(getTranslator('en'), before, after).length > 0;
}

function summarizeChange(translator: Translator, { kind, before, after }: CampaignChange): string {
  const { t } = translator;
  switch (kind) {
    case 'announced':
      return t('campaigns.announcedSummary', { booking: formatBooking(translator, after) });
    case 'updated':
      return listVisibleDifferences(translator, before, after).join('. ');
    case 'requeued':
      return t('campaigns.requeuedSummary');
    case 'designWithdrawn':
      return after.startDate === null
        ? `${t('campaigns.designWithdrawnSummary')}. ${t('campaigns.requeuedSummary')}`
        : t('campaigns.designWithdrawnSummary');
  }
}

/**
 * Adds the change to the ad's history, and notifies the fandom and everyone who filled the round.
 * Returns the matching entry for the public decision log.
 */
export async function publishCampaignChange(trx: Transaction, change: CampaignChange) {
  const { kind, reason, now } = change;
  const { id, version, artistId, gaugeId, round, artistName: name } = change.after;
  const summary = renderInEachLanguage((translator) => summarizeChange(translator, change));

  await trx
    .insertInto('campaignChanges')
    .values({ campaignId: id, version, kind, summary, reason, createdAt: now })
    .execute();
  const bodyKey = reason === null ? 'campaigns.notificationBody' : 'campaigns.notificationBodyWithReason';
  await publishNotification(trx, {
    audience: { type: 'fandom', artistId, gaugeId },
    title: localize(`campaigns.${kind}Title`, { name }),
    body: renderInEachLanguage(({ t, language }) =>
      t(bodyKey, { round, reason, summary: summary[language] }),
    ),
    link: `/ad/${id}`,
    createdAt: now,
  });

  return {
    artistId,
    summary: renderInEachLanguage(({ t, language }) =>
      t('campaigns.decisionSummary', { name, round, summary: summary[language] }),
    ),
    reason: reason ?? localize('campaigns.announcementReason'),
  };
}
