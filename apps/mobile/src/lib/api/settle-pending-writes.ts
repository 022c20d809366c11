import { useStoredFillStore } from '../fill/fill-store';
import { resolvePendingFill } from '../fill/send-fill';
import { redeemStoredAdReceipt } from '../missions/ad-receipt';

/** Submits the stored fill key and ad receipt, which signing out deletes. A failure must not block signing out. */
export async function settlePendingWrites(): Promise<void> {
  const { pendingFill } = useStoredFillStore.getState();
  await Promise.allSettled([pendingFill && resolvePendingFill(pendingFill), redeemStoredAdReceipt()]);
}
