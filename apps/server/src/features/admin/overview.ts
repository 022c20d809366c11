import type { AdminOverview } from '@cheerline/shared/api/endpoints/admin';
import { QUEUE_COUNT_CAP } from '@cheerline/shared/rules/capped-count';
import type { AppContext } from '../../context';
import { countRowsUpTo } from '../../db/capped-count';
import { findPendingClose } from '../ranking/close-reports';

export async function getAdminOverview({ db, clock }: AppContext): Promise<AdminOverview> {
  const pendingRequests = db.selectFrom('artistRequests').select('id').where('status', '=', 'pending');
  const pendingCampaigns = db.selectFrom('campaigns').select('id').where('startDate', 'is', null);
  const reportedPhotos = db.selectFrom('reports').select('photoId').distinct().where('status', '=', 'open');
  const openRightsRequests = db.selectFrom('rightsRequests').select('id').where('status', '=', 'open');
  const openInquiries = db.selectFrom('inquiries').select('id').where('status', '=', 'open');
  const pendingClose = await findPendingClose(db, clock.now());

  return {
    waitingCounts: {
      artistRequests: await countRowsUpTo(db, pendingRequests, QUEUE_COUNT_CAP),
      campaigns: await countRowsUpTo(db, pendingCampaigns, QUEUE_COUNT_CAP),
      reports: await countRowsUpTo(db, reportedPhotos, QUEUE_COUNT_CAP),
      rightsRequests: await countRowsUpTo(db, openRightsRequests, QUEUE_COUNT_CAP),
      inquiries: await countRowsUpTo(db, openInquiries, QUEUE_COUNT_CAP),
    },
    lateCloseDay: pendingClose?.isLate ? pendingClose.dayKey : null,
  };
}
