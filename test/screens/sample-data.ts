import { addDays } from '@cheerline/shared/rules/calendar';
import { seedEmptyDatabase } from '../../dev/seed';
import { SAMPLE_FAN_EMAIL, SAMPLE_OPERATOR_EMAIL } from '../../dev/seed/fandoms';
import { signIn } from '../support/accounts';
import { START_DAY } from '../support/test-server';

/** Seeds `server`, and returns the sessions and route parameters that the screen list refers to. */
export async function seedSampleData(server) {
  async function findId(table, filter) {
    const query = server.db.selectFrom(table).select('id');
    return (await query.where(({ and }) => and(filter)).executeTakeFirstOrThrow()).id;
  }

  await seedEmptyDatabase(server);
  const fan = await signIn(server, SAMPLE_FAN_EMAIL);
  return {
    sessionByRole: {
      fan,
      operator: await signIn(server, SAMPLE_OPERATOR_EMAIL),
      unregistered: await signIn(server, 'unregistered@example.com'),
    },
    routeParams: {
      artistId: fan.user.artistId,
      artistRequestId: await findId('artistRequests', { name: 'Moon Garden' }),
      campaignId: await findId('campaigns', { station: 'Hapjeong' }),
      dayKey: addDays(START_DAY, -1),
      fanId: fan.user.id,
      inquiryId: await findId('inquiries', { userId: fan.user.id, status: 'open' }),
      inviteCode: fan.user.inviteCode,
      missionKind: 'roulette',
      noticeId: await findId('notices', { title: 'Welcome on board' }),
      photoId: await findId('photos', { caption: 'Soundcheck from row 12' }),
      rightsRequestId: await findId('rightsRequests', { requesterName: 'Stage Left Studio' }),
      round: '1',
    },
  };
}
