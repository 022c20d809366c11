import { invalidateScopes } from '@/lib/api/query-client';
import { navigateBack } from '@/lib/device/navigation';
import { showToast } from '@/lib/stores/toast';

/** Closes the form once `request` succeeds. A failure also reloads the campaign, to reveal a newer version. */
export async function finishCampaignEdit(request: Promise<unknown>, successMessage: string): Promise<void> {
  try {
    await request;
    showToast(successMessage);
    navigateBack('/admin/campaigns');
  } finally {
    invalidateScopes('admin', 'campaigns', 'policy');
  }
}
