import { isClientError } from '@cheerline/shared/api';
import { api } from '../api/client';
import { createAccountStore } from '../stores/persisted-store';

/** The receipt of a watched ad. It stays on disk until the server has accepted or finally refused it. */
export const useAdReceiptStore = createAccountStore<{ receipt: string | null }>('adReceipt', {
  receipt: null,
});

export async function storeAdReceipt(receipt: string | null): Promise<void> {
  await useAdReceiptStore.setState({ receipt });
}

/** Exchanges the stored receipt, if any, for a spin. Safe to repeat, as the server accepts a receipt once. */
export async function redeemStoredAdReceipt(): Promise<void> {
  if (!useAdReceiptStore.persist.hasHydrated()) await useAdReceiptStore.persist.rehydrate();
  const { receipt } = useAdReceiptStore.getState();
  if (receipt === null) return;

  try {
    await api.grantExtraSpin({ body: { receipt } });
  } catch (error) {
    if (!isClientError(error)) throw error;
    // 400 means that the receipt is invalid. Other refusals, such as the daily limit, are temporary.
    if (error.status === 400) await storeAdReceipt(null);
    // `adReceiptUsed` means that an earlier attempt granted the spin.
    if (error.code !== 'adReceiptUsed') throw error;
  }
  await storeAdReceipt(null);
}
