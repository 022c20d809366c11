import { randomUUID } from 'node:crypto';
import { createArtist } from '@cheerline/server/features/artists/create-artist';
import { hashToken } from '@cheerline/server/features/auth/hashing';
import { createRequestLimiters } from '@cheerline/server/features/auth/request-limiter';
import { announceCampaign } from '@cheerline/server/features/campaigns/announce';
import { requeueCampaign } from '@cheerline/server/features/campaigns/requeue';
import { selectCampaigns } from '@cheerline/server/features/campaigns/select-campaigns';
import { addStationPhotos } from '@cheerline/server/features/campaigns/station-photos';
import { findUnseenWin, markWinSeen } from '@cheerline/server/features/campaigns/unseen-wins';
import { createFillLanes } from '@cheerline/server/features/fills/fill-lanes';
import { storeUpload } from '@cheerline/server/features/media/upload';
import { setGaugeTarget } from '@cheerline/server/features/targets/change-targets';
import type { Announcement } from '@cheerline/shared/api/endpoints/campaign-schemas';
import { addDays, toDayKey } from '@cheerline/shared/rules/calendar';
import { ANNOUNCEMENT_DEADLINE_DAYS } from '@cheerline/shared/rules/campaigns';
import { DEFAULT_GAUGE_TARGET } from '@cheerline/shared/rules/gauge';
import { addHours } from 'date-fns/addHours';
import { compareAsc } from 'date-fns/compareAsc';
import { subDays } from 'date-fns/subDays';
import { createFans } from '../create-fans';
import { drawDesign, drawStationPhoto, type DesignStyle } from './ad-pictures';
import type { SeedState } from './state';

const OVERDUE_FANDOM_SIZE = 32;
const OVERDUE_WIN_DAYS_AGO = ANNOUNCEMENT_DEADLINE_DAYS + 2;
const STATION_PHOTO_COUNT = 3;

interface SampleAd {
  artistName: string;
  round: number;
  details: Pick<Announcement, 'station' | 'location' | 'rightsBasis' | 'licenceNote'>;
  /** The first and last day on screen, counted from the day of the win. */
  dayOffsets: [number, number];
  /** Omitted for an ad without an image. */
  designStyle?: DesignStyle;
  /** When set, the ad is postponed by one day. */
  delayReason?: string;
  /** When set, the ad returns to pending. */
  requeueReason?: string;
  hasStationPhotos?: boolean;
}

interface DeskAction {
  time: Date;
  run: () => Promise<void>;
}

const SAMPLE_ADS: SampleAd[] = [
  {
    artistName: 'ORBIT7',
    round: 1,
    details: {
      station: 'Gangnam',
      location: 'Wide CM board, by exit 11',
      rightsBasis: 'licensed',
      licenceNote: 'Illustration licensed by its creator for one month of display.',
    },
    dayOffsets: [1, 7],
    designStyle: { color: '#4F46E5', isLandscape: true },
    hasStationPhotos: true,
  },
  {
    artistName: 'ORBIT7',
    round: 2,
    details: { station: 'Samseong', location: 'CM board, by exit 6', rightsBasis: 'textOnly' },
    dayOffsets: [10, 23],
    requeueReason: 'The station closed that passage for building work.',
  },
  {
    artistName: 'Mint Parade',
    round: 1,
    details: { station: 'Hapjeong', location: 'CM board, transfer passage', rightsBasis: 'ownArtwork' },
    dayOffsets: [1, 14],
    designStyle: { color: '#0D9488' },
    delayReason: 'The board was under repair.',
    hasStationPhotos: true,
  },
  {
    artistName: 'Velvet Hour',
    round: 1,
    details: { station: 'Hongik University', location: 'CM board, by exit 9', rightsBasis: 'ownArtwork' },
    dayOffsets: [12, 25],
    designStyle: { color: '#BE185D' },
  },
  {
    artistName: 'Cobalt Youth',
    round: 1,
    details: { station: 'Jamsil', location: 'CM board, Line 8 concourse', rightsBasis: 'textOnly' },
    dayOffsets: [14, 27],
  },
];

/** Runs before the daily history, because an overdue win is older than its first day. */
export async function seedOverdueWin({ context, clock, endTime }: SeedState): Promise<void> {
  const historyStartTime = clock.now();
  clock.setTime(subDays(endTime, OVERDUE_WIN_DAYS_AGO));
  const artist = {
    name: 'Violet Terminal',
    group: null,
    aliases: ['바이올렛터미널'],
    debutDate: '2020-02-17',
  };
  const artistId = await context.db.transaction().execute((trx) => createArtist(trx, artist, clock.now()));

  const amount = DEFAULT_GAUGE_TARGET / OVERDUE_FANDOM_SIZE;
  const fans = await createFans(context, OVERDUE_FANDOM_SIZE, { artistId, points: amount });
  const submitFill = createFillLanes(context, createRequestLimiters(clock).account);
  await Promise.all(
    fans.map((fan) =>
      submitFill({ tokenHash: hashToken(fan.token), idempotencyKey: randomUUID(), artistId, amount }),
    ),
  );
  clock.setTime(historyStartTime);
}

async function uploadPicture({ context, operator }: SeedState, source: Buffer): Promise<string> {
  const owner = { id: operator.id, role: 'operator' } as const;
  return (await storeUpload(context, { owner, purpose: 'campaign', source })).url;
}

async function addSamplePhotos(state: SeedState, campaignId: string, design: Buffer): Promise<void> {
  const urls: string[] = [];
  for (let viewIndex = 0; viewIndex < STATION_PHOTO_COUNT; viewIndex++)
    urls.push(await uploadPicture(state, await drawStationPhoto(design, viewIndex)));
  await addStationPhotos(state.context, { operatorId: state.operator.id, campaignId, urls });
}

async function planDeskActions(state: SeedState, ad: SampleAd): Promise<DeskAction[]> {
  const { context } = state;
  const { id: campaignId, wonAt } = await selectCampaigns(context.db)
    .where('artists.name', '=', ad.artistName)
    .where('round', '=', ad.round)
    .executeTakeFirstOrThrow();
  const design = ad.designStyle ? await drawDesign(ad.artistName, ad.designStyle) : null;
  const announcement = {
    ...ad.details,
    operatorId: state.operator.id,
    campaignId,
    startDate: addDays(toDayKey(wonAt), ad.dayOffsets[0]),
    endDate: addDays(toDayKey(wonAt), ad.dayOffsets[1]),
    designUrl: design && (await uploadPicture(state, design)),
    reason: null,
  };

  const actions = [{ time: addHours(wonAt, 2), run: () => announceCampaign(context, announcement) }];
  if (ad.delayReason) {
    const delayedAnnouncement = {
      ...announcement,
      startDate: addDays(announcement.startDate, 1),
      endDate: addDays(announcement.endDate, 1),
      reason: ad.delayReason,
    };
    actions.push({ time: addHours(wonAt, 14), run: () => announceCampaign(context, delayedAnnouncement) });
  }
  if (ad.requeueReason) {
    const request = { ...announcement, reason: ad.requeueReason };
    actions.push({ time: addHours(wonAt, 16), run: () => requeueCampaign(context, request) });
  }
  if (ad.hasStationPhotos && design)
    actions.push({ time: addHours(wonAt, 38), run: () => addSamplePhotos(state, campaignId, design) });
  return actions;
}

export async function seedCampaigns(state: SeedState): Promise<void> {
  const { context, clock, operator } = state;
  const actions = (await Promise.all(SAMPLE_ADS.map((ad) => planDeskActions(state, ad)))).flat();
  // The operator log is listed in insertion order.
  for (const action of actions.sort((first, second) => compareAsc(first.time, second.time))) {
    clock.setTime(action.time);
    await action.run();
  }

  // The history's rounds opened at the default target, so this change must follow all of them.
  clock.setTime(state.endTime);
  await setGaugeTarget(context, {
    operatorId: operator.id,
    artistId: state.fandoms.find((fandom) => fandom.name === 'ORBIT7')!.artistId,
    target: 1_200_000,
    reason: 'The fandom asked for wide boards, which cost more.',
  });

  for (const { id: userId } of [state.sampleFan, operator]) {
    const win = await findUnseenWin(context.db, userId);
    if (win) await markWinSeen(context.db, userId, win.campaignId);
  }
}
