import { getArtist } from '@cheerline/server/features/artists/artists';
import { generateToken } from '@cheerline/server/features/auth/hashing';
import { decideRightsRequest } from '@cheerline/server/features/rights/decide-request';
import { insertRightsRequest } from '@cheerline/server/features/rights/file-request';
import type { RightsDecision, RightsRequestInput } from '@cheerline/shared/api/endpoints/rights';
import { subHours } from 'date-fns/subHours';
import type { SeedState } from './state';

interface SampleRequest extends RightsRequestInput {
  ageHours: number;
  decision?: RightsDecision;
}

async function seedRequest(
  { context, clock, endTime, operator }: SeedState,
  { ageHours, decision, ...input }: SampleRequest,
): Promise<void> {
  clock.setTime(subHours(endTime, ageHours));
  const request = await insertRightsRequest(context, {
    ...input,
    language: 'en',
    submissionHash: generateToken(),
  });
  if (!decision) return;
  // Earlier steps have logged actions up to `endTime`, and the log must stay in chronological order.
  clock.setTime(endTime);
  await decideRightsRequest(context, { operatorId: operator.id, requestId: request.id }, decision);
}

export async function seedRights(state: SeedState): Promise<void> {
  const getArtistId = (name: string) => state.fandoms.find((fandom) => fandom.name === name)!.artistId;
  const correctedArtist = await getArtist(state.context.db, getArtistId('Echo Lantern'));
  const sampleRequests: SampleRequest[] = [
    {
      ageHours: 20,
      subjectType: 'artist',
      subjectId: getArtistId('Paper Comet'),
      requesterRole: 'agency',
      requesterName: 'Paper Comet management',
      email: 'comet@cheerline.test',
      remedy: 'correction',
      explanation: 'Please show our group at the top of the ranking during its comeback week.',
      decision: { outcome: 'decline', reason: 'Only the points that fans fill decide a rank.' },
    },
    {
      ageHours: 14,
      subjectType: 'artist',
      subjectId: correctedArtist.id,
      requesterRole: 'agency',
      requesterName: 'Echo Lantern management',
      email: 'lantern@cheerline.test',
      remedy: 'correction',
      explanation: 'The listed date is the showcase. The debut single came out on 27 September.',
      decision: {
        ...correctedArtist,
        outcome: 'correctArtist',
        debutDate: '2017-09-27',
        reason: 'The debut date now matches the release of the first single.',
      },
    },
    {
      ageHours: 9,
      subjectType: 'board',
      subjectId: state.sampleFandom.artistId,
      requesterRole: 'photographer',
      requesterName: 'Stage Left Studio',
      email: 'studio@cheerline.test',
      remedy: 'removal',
      explanation: 'One of the newest stage photos on this board is ours, and was posted without permission.',
    },
    {
      ageHours: 5,
      subjectType: 'artist',
      subjectId: getArtistId('Neon Orchard'),
      requesterRole: 'artist',
      requesterName: 'Neon Orchard',
      email: 'orchard@cheerline.test',
      remedy: 'correction',
      explanation: 'We spell our Korean name 네온오처드. Could you add it?',
    },
    {
      ageHours: 3,
      subjectType: 'artist',
      subjectId: getArtistId('Kite Theory'),
      requesterRole: 'artist',
      requesterName: 'Kite Theory',
      email: 'kite@cheerline.test',
      remedy: 'removal',
      explanation: 'We are on a break, and would rather not have ads or rankings in our name for now.',
      decision: { outcome: 'hideArtist', reason: 'The artist asked not to be listed during a break.' },
    },
  ];
  for (const request of sampleRequests) await seedRequest(state, request);
}
