import type { AppContext } from '@cheerline/server/context';
import { approveRequest } from '@cheerline/server/features/artist-requests/decisions';
import { requestArtist } from '@cheerline/server/features/artist-requests/requests';
import { chooseArtist } from '@cheerline/server/features/profile/choose-artist';
import { createFan, createFans } from '../create-fans';
import type { SeedFandom } from './state';

export const SAMPLE_FAN_EMAIL = 'fan@cheerline.test';
export const SAMPLE_OPERATOR_EMAIL = 'operator@cheerline.test';

const FANS_PER_FANDOM = 12;
const FAN_BALANCE = 400_000;

interface SampleArtist {
  name: string;
  group?: string;
  aliases: string[];
  debutDate: string;
  dailyPoints: number;
}

// Every artist is invented.
const SAMPLE_FAN_ARTIST: SampleArtist = {
  name: 'Mint Parade',
  aliases: ['민트퍼레이드'],
  debutDate: '2021-05-17',
  dailyPoints: 96_000,
};
const OTHER_ARTISTS: SampleArtist[] = [
  { name: 'ORBIT7', aliases: ['오르빗세븐'], debutDate: '2019-03-04', dailyPoints: 230_000 },
  { name: 'Velvet Hour', aliases: ['벨벳아워'], debutDate: '2020-08-21', dailyPoints: 104_000 },
  { name: 'Cobalt Youth', aliases: ['코발트유스'], debutDate: '2022-01-10', dailyPoints: 98_000 },
  { name: 'Sixth Wave', aliases: ['식스웨이브'], debutDate: '2018-10-29', dailyPoints: 84_000 },
  { name: '달빛정원', aliases: ['Moon Garden'], debutDate: '2023-04-12', dailyPoints: 41_000 },
  { name: 'Paper Comet', aliases: ['페이퍼코멧'], debutDate: '2024-02-26', dailyPoints: 30_000 },
  { name: '새벽우체국', aliases: ['Dawn Post Office'], debutDate: '2020-11-02', dailyPoints: 22_000 },
  { name: 'Neon Orchard', aliases: ['네온오차드'], debutDate: '2022-07-18', dailyPoints: 16_000 },
  { name: 'Lumi Zero', group: 'ORBIT7', aliases: ['루미제로'], debutDate: '2024-09-09', dailyPoints: 12_000 },
  { name: '유리고래', aliases: ['Glass Whale'], debutDate: '2021-12-06', dailyPoints: 9_000 },
  { name: 'Honey Static', aliases: ['허니스태틱'], debutDate: '2025-03-24', dailyPoints: 6_500 },
  { name: 'Tangerine Radar', aliases: ['탠저린레이더'], debutDate: '2019-06-03', dailyPoints: 4_800 },
  { name: '구름상점', aliases: ['Cloud Shop'], debutDate: '2023-10-16', dailyPoints: 3_400 },
  { name: 'Polar Picnic', aliases: ['폴라피크닉'], debutDate: '2024-05-13', dailyPoints: 2_500 },
  { name: 'Echo Lantern', aliases: ['에코랜턴'], debutDate: '2017-09-25', dailyPoints: 1_800 },
  { name: 'Plum Circuit', aliases: ['플럼서킷'], debutDate: '2025-08-11', dailyPoints: 1_200 },
  { name: '여름도서관', aliases: ['Summer Library'], debutDate: '2022-06-20', dailyPoints: 850 },
  {
    name: 'Satin Meteor',
    group: 'Velvet Hour',
    aliases: ['새틴메테오'],
    debutDate: '2025-11-03',
    dailyPoints: 600,
  },
  { name: 'Kite Theory', aliases: ['카이트띠어리'], debutDate: '2026-01-19', dailyPoints: 400 },
];

const NICKNAME_STEMS = [
  '별사탕',
  'starlit',
  '막차요정',
  'encore',
  '응원봉',
  'frontrow',
  '도장깨기',
  'lastTrain',
  '하늘빛',
  'peachfizz',
  '출석왕',
  'nightowl',
];

async function seedFandom(
  context: AppContext,
  operatorId: string,
  { dailyPoints, aliases, ...artist }: SampleArtist,
  index: number,
): Promise<SeedFandom> {
  const details = { ...artist, group: artist.group ?? null };
  const requester = await createFan(context);
  const request = await requestArtist(context, requester.id, { ...details, note: null });
  const artistId = await approveRequest(context, {
    operatorId,
    requestId: request.id,
    details: { ...details, aliases },
  });

  const identities = NICKNAME_STEMS.map((stem) => ({ nickname: `${stem}${index + 1}` }));
  const fans = await createFans(context, FANS_PER_FANDOM, { artistId, points: FAN_BALANCE, identities });
  return { artistId, name: artist.name, dailyPoints, fans };
}

export async function seedFandoms(context: AppContext) {
  const operator = await createFan(context, {
    role: 'operator',
    email: SAMPLE_OPERATOR_EMAIL,
    nickname: 'dispatcher',
  });
  const sampleFandom = await seedFandom(context, operator.id, SAMPLE_FAN_ARTIST, 0);
  const fandoms = [sampleFandom];
  for (const artist of OTHER_ARTISTS)
    fandoms.push(await seedFandom(context, operator.id, artist, fandoms.length));

  await chooseArtist(context, operator.id, sampleFandom.artistId);
  const sampleFan = await createFan(context, {
    artistId: sampleFandom.artistId,
    points: 4_000,
    email: SAMPLE_FAN_EMAIL,
    nickname: 'mintchoco',
  });
  return { operator, sampleFan, sampleFandom, fandoms };
}
