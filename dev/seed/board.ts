import { blockPoster } from '@cheerline/server/features/board/blocks';
import { selectDueMonthlyWinners } from '@cheerline/server/features/board/monthly-winners';
import { setPick } from '@cheerline/server/features/board/picks';
import { postPhoto } from '@cheerline/server/features/board/posting';
import { reportPhoto } from '@cheerline/server/features/board/reports';
import { storeUpload } from '@cheerline/server/features/media/upload';
import { suspendAccount } from '@cheerline/server/features/moderation/account-decisions';
import { decidePhoto } from '@cheerline/server/features/moderation/photo-decisions';
import { getDayStart, toDayKey, toMonthKey } from '@cheerline/shared/rules/calendar';
import type { ReportReason } from '@cheerline/shared/rules/photos';
import { max } from 'date-fns/max';
import { subHours } from 'date-fns/subHours';
import { createFan, type CreatedFan } from '../create-fans';
import { drawPicture, type SceneName } from './board-pictures';
import type { SeedFandom, SeedState } from './state';

interface SamplePhoto {
  scene: SceneName;
  caption: string;
  pickCount: number;
}

const BOARD_COUNT = 4;
const OTHER_BOARD_PHOTO_COUNT = 2;
const POST_INTERVAL_HOURS = 7;

const WINNING_PHOTO: SamplePhoto = { scene: 'stage', caption: 'The last song of the tour', pickCount: 10 };
const RECENT_PHOTOS: SamplePhoto[] = [
  { scene: 'crowd', caption: '응원봉 물결, 3층에서도 예뻤어요', pickCount: 7 },
  { scene: 'album', caption: 'The vinyl finally arrived', pickCount: 3 },
  { scene: 'skyline', caption: 'Walking home after the encore', pickCount: 5 },
  { scene: 'stage', caption: '오프닝 무대를 그려 봤어요', pickCount: 9 },
  { scene: 'album', caption: '직접 만든 앨범 커버', pickCount: 2 },
  { scene: 'skyline', caption: '막차 기다리며 듣는 타이틀곡', pickCount: 4 },
  { scene: 'crowd', caption: 'Our section sang every word', pickCount: 6 },
  { scene: 'stage', caption: 'Soundcheck from row 12', pickCount: 1 },
  { scene: 'skyline', caption: '', pickCount: 0 },
  { scene: 'album', caption: 'Side B on repeat', pickCount: 2 },
];

function createPhotoSeeder({ context }: SeedState) {
  let photoCount = 0;
  return async function seedPhoto(
    { artistId, fans }: SeedFandom,
    photo: SamplePhoto,
    poster?: CreatedFan,
  ): Promise<string> {
    const variant = photoCount++;
    const posterId = (poster ?? fans[variant % fans.length]!).id;
    const source = await drawPicture(photo.scene, variant);
    const { url } = await storeUpload(context, {
      owner: { id: posterId, role: 'fan' },
      purpose: 'photo',
      source,
    });
    const { id: photoId } = await postPhoto(context, posterId, { artistId, url, caption: photo.caption });

    const pickers = fans.filter((fan) => fan.id !== posterId).slice(0, photo.pickCount);
    await Promise.all(pickers.map((fan) => setPick(context, { userId: fan.id, photoId, isPicked: true })));
    return photoId;
  };
}

/** Leaves one photo in each state of the report queue, one suspension and one block. */
async function seedModeration(
  { context, operator, sampleFan, sampleFandom }: SeedState,
  seedPhoto: ReturnType<typeof createPhotoSeeder>,
): Promise<void> {
  async function seedReportedPhoto(
    photo: Omit<SamplePhoto, 'pickCount'>,
    poster: CreatedFan,
    reasons: ReportReason[],
  ) {
    const photoId = await seedPhoto(sampleFandom, { ...photo, pickCount: 0 }, poster);
    for (const [index, reason] of reasons.entries())
      await reportPhoto(context, sampleFandom.fans[index]!.id, { photoId, reason });
    return photoId;
  }

  const collector = await createFan(context, { nickname: 'scrapbook', artistId: sampleFandom.artistId });
  await seedReportedPhoto({ scene: 'stage', caption: 'Scanned from the photobook' }, collector, [
    'copyright',
    'copyright',
    'copyright',
    'copyright',
    'portrait',
  ]);
  await seedReportedPhoto({ scene: 'crowd', caption: 'The people in front of me' }, collector, [
    'portrait',
    'portrait',
  ]);

  const reseller = await createFan(context, { nickname: 'ticketdeals', artistId: sampleFandom.artistId });
  const photoId = await seedReportedPhoto(
    { scene: 'album', caption: 'Selling two tickets, message me' },
    reseller,
    ['other'],
  );
  await blockPoster(context.db, sampleFan.id, photoId);
  await decidePhoto(context, { operatorId: operator.id, photoId, action: 'hidePhoto' });
  await suspendAccount(context, {
    operatorId: operator.id,
    userId: reseller.id,
    reason: 'Advertised ticket resale on the photo board.',
  });
}

export async function seedBoard(state: SeedState): Promise<void> {
  const { context, clock, endTime, sampleFan, sampleFandom } = state;
  const seedPhoto = createPhotoSeeder(state);
  const fandoms = state.fandoms.slice(0, BOARD_COUNT);
  const monthStart = getDayStart(`${toMonthKey(toDayKey(endTime))}-01`);

  clock.setTime(subHours(monthStart, POST_INTERVAL_HOURS));
  await Promise.all(fandoms.map((fandom) => seedPhoto(fandom, WINNING_PHOTO)));
  clock.setTime(monthStart);
  await selectDueMonthlyWinners(context);

  for (const [index, photo] of RECENT_PHOTOS.entries()) {
    clock.setTime(max([monthStart, subHours(endTime, (RECENT_PHOTOS.length - index) * POST_INTERVAL_HOURS)]));
    const postingFandoms = index < OTHER_BOARD_PHOTO_COUNT ? fandoms : [sampleFandom];
    await Promise.all(postingFandoms.map((fandom) => seedPhoto(fandom, photo)));
  }

  clock.setTime(endTime);
  await seedModeration(state, seedPhoto);
  await seedPhoto(sampleFandom, { scene: 'skyline', caption: 'My first fan art', pickCount: 4 }, sampleFan);
}
