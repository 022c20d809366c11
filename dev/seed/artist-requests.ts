import { requestArtist } from '@cheerline/server/features/artist-requests/requests';
import { subHours } from 'date-fns/subHours';
import type { SeedState } from './state';

const PENDING_REQUESTS = [
  // An alias of a listed artist, so that the review shows a likely duplicate.
  { hoursAgo: 5, name: 'Moon Garden', debutDate: '2023-04-12', note: null },
  { hoursAgo: 1, name: 'Amber Signal', debutDate: '2025-10-06', note: 'A five-member band from Busan.' },
];

export async function seedArtistRequests({ context, clock, endTime, sampleFan }: SeedState): Promise<void> {
  for (const { hoursAgo, ...request } of PENDING_REQUESTS) {
    clock.setTime(subHours(endTime, hoursAgo));
    await requestArtist(context, sampleFan.id, { ...request, group: null });
  }
}
