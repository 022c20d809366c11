import { router, type Href } from 'expo-router';
import { invalidateScopes } from '@/lib/api/query-client';
import { navigateBack } from '@/lib/device/navigation';
import { useProfileStore } from '@/lib/stores/session';
import { showToast } from '@/lib/stores/toast';

/** The board of the fan's own artist is a tab. Any other board is a pushed screen. */
export function getBoardRoute(artistId: string): Href {
  return useProfileStore.getState().profile?.artistId === artistId ? '/board' : `/photos/${artistId}`;
}

export function openUploadScreen(artistId: string): void {
  router.push(`/upload?artistId=${artistId}`);
}

/** Leaves a photo's screen after an action that can remove the photo from the board. */
export function returnToBoard(artistId: string, message: string): void {
  showToast(message);
  navigateBack(getBoardRoute(artistId));
  invalidateScopes('board', 'artists', 'profile', 'points');
}
