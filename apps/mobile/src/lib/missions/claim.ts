import { ApiError, isClientError } from '@cheerline/shared/api';
import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import type { MissionKind } from '@cheerline/shared/rules/missions';
import { api } from '../api/client';
import { showErrorToast } from '../api/error-message';
import { invalidateScopes } from '../api/query-client';
import { setBalance } from '../api/session';
import { getCurrentTranslator } from '../stores/language';
import { showToast } from '../stores/toast';
import { hasNewClaim } from './progress';
import { cacheMissionStatus } from './status-cache';

async function sendClaim(kind: MissionKind, previousStatus: MissionStatus): Promise<MissionStatus> {
  try {
    const body = kind === 'roulette' ? { spinIndex: previousStatus.spinsUsed } : {};
    const claim = await api.claimMission({ params: { kind }, body });
    setBalance(claim.balance);
    return claim;
  } catch (error) {
    if (isClientError(error)) throw error;
    // The claim may have committed although its response was lost. The status then holds its result.
    const status = await api.getMissionStatus();
    if (!hasNewClaim(previousStatus, status, kind)) throw error;
    invalidateScopes('profile');
    return status;
  }
}

/** Resolves to the status that holds the claim's result. A failure reloads the status and the balance. */
export async function claimMission(kind: MissionKind, previousStatus: MissionStatus): Promise<MissionStatus> {
  try {
    const status = await sendClaim(kind, previousStatus);
    await cacheMissionStatus(status);
    return status;
  } catch (error) {
    invalidateScopes('missions', 'profile');
    throw error;
  } finally {
    invalidateScopes('points');
  }
}

export function showClaimError(error: unknown): void {
  // The API's fixed message for this code is a fragment, so the toast uses a sentence that contains it.
  if (error instanceof ApiError && error.code === 'alreadyDoneToday')
    showToast(getCurrentTranslator().t('missions.alreadyDone'));
  else showErrorToast(error);
}
