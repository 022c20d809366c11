import { isClientError } from '@cheerline/shared/api';
import type { FillReceipt } from '@cheerline/shared/api/endpoints/fills';
import { randomUUID } from 'expo-crypto';
import { api } from '../api/client';
import { showErrorToast } from '../api/error-message';
import { invalidateScopes } from '../api/query-client';
import { setBalance } from '../api/session';
import { playSuccessHaptic } from '../device/haptics';
import { advanceCachedGauge } from '../gauge/gauge-cache';
import { useFillSheetStore } from '../stores/fill-sheet';
import { getCurrentTranslator } from '../stores/language';
import { showToast } from '../stores/toast';
import { useActiveFillStore, useStoredFillStore, type PendingFill } from './fill-store';

/** False once another request has settled `fill`, or its account has signed out. */
function isPending(fill: PendingFill): boolean {
  return useStoredFillStore.getState().pendingFill?.idempotencyKey === fill.idempotencyKey;
}

function recordOutcome(fill: PendingFill, receipt: FillReceipt | null): void {
  if (!isPending(fill)) return;
  const { artistId, amount } = fill;
  const outcome = { artistId, amount, receipt };
  const isSheetOpen = useFillSheetStore.getState().isOpen;
  if (isSheetOpen) useActiveFillStore.setState({ outcome });
  else showToast(getCurrentTranslator().t(receipt ? 'fill.succeeded' : 'fill.failed', { amount }));
  void useStoredFillStore.setState({ pendingFill: null, unseenOutcome: isSheetOpen ? null : outcome });

  if (receipt) {
    playSuccessHaptic();
    advanceCachedGauge(artistId, receipt.gauge);
    invalidateScopes('gauge', 'ranking', 'missions', 'points', 'rounds');
    if (receipt.completedRounds.length > 0) invalidateScopes('campaigns');
  }
  invalidateScopes('profile');
}

function requestFill({ idempotencyKey, ...body }: PendingFill): Promise<FillReceipt> {
  return api.fillGauge({ headers: { 'idempotency-key': idempotencyKey }, body });
}

/** Gets the receipt of `fill`, or has the server cancel its key. Without an answer, `fill` stays pending. */
export async function resolvePendingFill(fill: PendingFill): Promise<void> {
  if (!isPending(fill)) return;
  const response = await api
    .resolveFill({ params: { idempotencyKey: fill.idempotencyKey } })
    .catch(() => null);
  if (response) recordOutcome(fill, response.receipt);
}

async function sendFirstRequest(fill: PendingFill): Promise<void> {
  try {
    const receipt = await requestFill(fill);
    // Only a first response has a current balance; a repeated receipt can be days old.
    if (isPending(fill)) setBalance(receipt.balance);
    recordOutcome(fill, receipt);
  } catch (error) {
    if (!isClientError(error)) return resolvePendingFill(fill);
    if (!isPending(fill)) return;
    void useStoredFillStore.setState({ pendingFill: null });
    invalidateScopes('profile', 'artists');
    if (!useFillSheetStore.getState().isOpen) showErrorToast(error);
    throw error;
  }
}

/** Rejects when the server refuses the fill. Every other result is written to `useStoredFillStore`. */
export async function submitFill(body: { artistId: string; amount: number }): Promise<void> {
  if (!useStoredFillStore.persist.hasHydrated()) await useStoredFillStore.persist.rehydrate();
  // Replacing a pending key would lose the only way to learn its outcome.
  if (useStoredFillStore.getState().pendingFill) return;

  const fill = { ...body, idempotencyKey: randomUUID() };
  useActiveFillStore.setState({ isInFlight: true, outcome: null });
  try {
    await useStoredFillStore.setState({ pendingFill: fill, unseenOutcome: null });
    await sendFirstRequest(fill);
  } finally {
    useActiveFillStore.setState({ isInFlight: false });
  }
}

/** Repeats `fill` with its stored key. Rejects when its outcome is still unknown. */
export async function resendFill(fill: PendingFill): Promise<void> {
  try {
    recordOutcome(fill, await requestFill(fill));
  } catch (error) {
    // A refusal such as 429 says nothing about the earlier request, which may have committed.
    await resolvePendingFill(fill);
    if (isPending(fill)) throw error;
  }
}
