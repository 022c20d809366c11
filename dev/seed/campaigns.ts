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
import { subDays } from 'date-fns/subDays';
import { createFans } from '../create-fans';
import { drawDesign, drawStationPhoto, type DesignStyle } from './ad-pictures';
import type { SeedState } from './state';

const OVERDUE_FANDOM_SIZE = 32;
const OVERDUE_WIN_DAYS_AGO = ANNOUNCEMENT_DEADLINE_DAYS + 2;
const STATION_PHOTO_COUNT = 3;

interface SampleAd extends Pick<Announcement, 'station' | 'location' | 'rightsBasis' | 'licenceNote'> {
  artistName: string;
  round: number;
  /** The first and last day on screen, counted from the day of the win. */
  dayOffsets: [number, number];
  /** Omitted for an ad without an image. */
  designStyle?: DesignStyle;
}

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

async function announceSampleAd(
  state: SeedState,
  { artistName, round, dayOffsets, designStyle, ...details }: SampleAd,
) {
  const { id, artistId, wonAt } = await selectCampaigns(state.context.db)
    .where('artists.name', '=', artistName)
    .where('round', '=', round)
    .executeTakeFirstOrThrow();
  state.clock.setTime(addHours(wonAt, 2));

  const design = designStyle ? await drawDesign(artistName, designStyle) : null;
  const announcement = {
    ...details,
    operatorId: state.operator.id,
    campaignId: id,
    startDate: addDays(toDayKey(wonAt), dayOffsets[0]),
    endDate: addDays(toDayKey(wonAt), dayOffsets[1]),
    designUrl: design && (await uploadPicture(state, design)),
    reason: null,
  };
  await announceCampaign(state.context, announcement);
  return { announcement, design, artistId };
}

type AnnouncedAd = Awaited<ReturnType<typeof announceSampleAd>>;

async function addSamplePhotos(state: SeedState, { announcement, design }: AnnouncedAd) {
  if (design === null) throw new Error(`Campaign ${announcement.campaignId} has no design to photograph`);
  state.clock.setTime(addHours(state.clock.now(), 24));
  const urls: string[] = [];
  for (let viewIndex = 0; viewIndex < STATION_PHOTO_COUNT; viewIndex++)
    urls.push(await uploadPicture(state, await drawStationPhoto(design, viewIndex)));
  await addStationPhotos(state.context, { ...announcement, urls });
}

/** Gives the leading fandom an ended ad, and returns its second, scheduled one. */
async function seedLeaderAds(state: SeedState): Promise<AnnouncedAd> {
  const endedAd = await announceSampleAd(state, {
    artistName: 'ORBIT7',
    round: 1,
    station: 'Gangnam',
    location: 'Wide CM board, by exit 11',
    dayOffsets: [1, 7],
    designStyle: { color: '#4F46E5', isLandscape: true },
    rightsBasis: 'licensed',
    licenceNote: 'Illustration licensed by its creator for one month of display.',
  });
  await addSamplePhotos(state, endedAd);

  return announceSampleAd(state, {
    artistName: 'ORBIT7',
    round: 2,
    station: 'Samseong',
    location: 'CM board, by exit 6',
    dayOffsets: [10, 23],
    rightsBasis: 'textOnly',
  });
}

async function seedRefusalAndTarget(
  state: SeedState,
  { announcement, artistId }: AnnouncedAd,
): Promise<void> {
  state.clock.setTime(addHours(state.clock.now(), 14));
  await requeueCampaign(state.context, {
    ...announcement,
    reason: 'The station closed that passage for building work.',
  });
  await setGaugeTarget(state.context, {
    operatorId: state.operator.id,
    artistId,
    target: 1_200_000,
    reason: 'The fandom asked for wide boards, which cost more.',
  });
}

async function seedRunningAd(state: SeedState): Promise<AnnouncedAd> {
  const runningAd = await announceSampleAd(state, {
    artistName: state.sampleFandom.name,
    round: 1,
    station: 'Hapjeong',
    location: 'CM board, transfer passage',
    dayOffsets: [1, 14],
    designStyle: { color: '#0D9488' },
    rightsBasis: 'ownArtwork',
  });
  const { announcement } = runningAd;
  state.clock.setTime(addHours(state.clock.now(), 12));
  await announceCampaign(state.context, {
    ...announcement,
    startDate: addDays(announcement.startDate, 1),
    endDate: addDays(announcement.endDate, 1),
    reason: 'The board was under repair.',
  });
  return runningAd;
}

async function seedScheduledAds(state: SeedState): Promise<void> {
  await announceSampleAd(state, {
    artistName: 'Velvet Hour',
    round: 1,
    station: 'Hongik University',
    location: 'CM board, by exit 9',
    dayOffsets: [12, 25],
    designStyle: { color: '#BE185D' },
    rightsBasis: 'ownArtwork',
  });
  await announceSampleAd(state, {
    artistName: 'Cobalt Youth',
    round: 1,
    station: 'Jamsil',
    location: 'CM board, Line 8 concourse',
    dayOffsets: [14, 27],
    rightsBasis: 'textOnly',
  });
}

export async function seedCampaigns(state: SeedState): Promise<void> {
  // The operator log lists entries by insertion, so these steps run in chronological order.
  const refusedAd = await seedLeaderAds(state);
  const runningAd = await seedRunningAd(state);
  await seedScheduledAds(state);
  await addSamplePhotos(state, runningAd);
  await seedRefusalAndTarget(state, refusedAd);

  const { db } = state.context;
  for (const { id: userId } of [state.sampleFan, state.operator]) {
    const win = await findUnseenWin(db, userId);
    if (win) await markWinSeen(db, userId, win.campaignId);
  }
  state.clock.setTime(state.endTime);
}
