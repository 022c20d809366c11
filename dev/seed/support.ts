import { sendInquiry } from '@cheerline/server/features/inquiries/inquiries';
import { replyToInquiry } from '@cheerline/server/features/inquiries/replies';
import { storeUpload } from '@cheerline/server/features/media/upload';
import { createNotice } from '@cheerline/server/features/notices/publishing';
import { chooseArtist } from '@cheerline/server/features/profile/choose-artist';
import { subHours } from 'date-fns/subHours';
import sharp from 'sharp';
import { createFans } from '../create-fans';
import type { SeedState } from './state';

const SAMPLE_INVITE_COUNT = 3;

const SAMPLE_NOTICES = [
  {
    title: 'Welcome on board',
    body: 'Every full gauge wins a subway ad, whatever the rank of its fandom. We announce the station, dates and design in the app.\n\n순위와 상관없이 게이지를 채운 모든 팬덤의 지하철 광고를 진행합니다. 역, 기간, 디자인은 앱에서 안내해 드려요.',
  },
  {
    title: 'Visiting an ad at the station',
    body: 'Please keep passages clear, and leave other passengers out of your photos.\n\n광고를 보러 가실 때는 통행에 방해가 되지 않게 해 주시고, 다른 승객이 사진에 나오지 않도록 주의해 주세요.',
  },
];

function drawStampGrid(): Promise<Buffer> {
  const stamps = Array.from(
    { length: 7 },
    (_value, index) =>
      `<circle cx="${90 + index * 120}" cy="150" r="46" stroke="#D0145A" stroke-width="5" fill="${index < 4 ? '#D0145A' : 'white'}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="300"><rect width="900" height="300" fill="#FFF0F5"/>${stamps.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

async function seedInquiries({ context, clock, endTime, operator, sampleFan }: SeedState): Promise<void> {
  clock.setTime(subHours(endTime, 20));
  const answeredInquiry = await sendInquiry(context, sampleFan.id, {
    body: 'If I change my artist, do I lose the points in my balance?',
    imageUrls: [],
  });

  clock.setTime(subHours(endTime, 2));
  const screenshot = await storeUpload(context, {
    owner: { id: sampleFan.id, role: 'fan' },
    purpose: 'inquiry',
    source: await drawStampGrid(),
  });
  await sendInquiry(context, sampleFan.id, {
    body: 'I am flying abroad next week. Will the time difference break my attendance streak?',
    imageUrls: [screenshot.url],
  });

  clock.setTime(endTime);
  await replyToInquiry(context, {
    operatorId: operator.id,
    inquiryId: answeredInquiry.id,
    reply:
      'No, your balance goes with you. Only the points that you have already filled stay in their gauge.',
  });
}

async function seedInvites({ context, sampleFan, sampleFandom }: SeedState): Promise<void> {
  for (const friend of await createFans(context, SAMPLE_INVITE_COUNT)) {
    await context.db
      .updateTable('users')
      .set({ invitedBy: sampleFan.id })
      .where('id', '=', friend.id)
      .execute();
    await chooseArtist(context, friend.id, sampleFandom.artistId);
  }
}

export async function seedSupport(state: SeedState): Promise<void> {
  state.clock.setTime(state.endTime);
  for (const notice of SAMPLE_NOTICES)
    await createNotice(state.context, { operatorId: state.operator.id, ...notice });
  await seedInvites(state);
  await seedInquiries(state);
}
