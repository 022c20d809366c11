import type { FillReceipt } from '@cheerline/shared/api/endpoints/fills';
import { create } from 'zustand';
import { createAccountStore } from '../stores/persisted-store';

export interface PendingFill {
  idempotencyKey: string;
  artistId: string;
  amount: number;
}

export interface FillOutcome {
  artistId: string;
  amount: number;
  /** Null when the server cancelled the key, so that the fill can never commit. */
  receipt: FillReceipt | null;
}

interface StoredFillState {
  /** Stored before its request is sent, and kept until its outcome is certain. */
  pendingFill: PendingFill | null;
  /** An outcome that arrived while the Fill sheet was closed. */
  unseenOutcome: FillOutcome | null;
}

interface ActiveFillState {
  /** False after a restart, which makes a stored pending fill unconfirmed. */
  isInFlight: boolean;
  /** An outcome that arrived while the Fill sheet was open. */
  outcome: FillOutcome | null;
}

export const useStoredFillStore = createAccountStore<StoredFillState>('fill', {
  pendingFill: null,
  unseenOutcome: null,
});
export const useActiveFillStore = create<ActiveFillState>(() => ({ isInFlight: false, outcome: null }));

export function useFillOutcome(): FillOutcome | null {
  const outcome = useActiveFillStore((state) => state.outcome);
  const unseenOutcome = useStoredFillStore((state) => state.unseenOutcome);
  return outcome ?? unseenOutcome;
}

export function dismissFillOutcome(): void {
  useActiveFillStore.setState({ outcome: null });
  if (useStoredFillStore.getState().unseenOutcome) void useStoredFillStore.setState({ unseenOutcome: null });
}
