import { router, type Href } from 'expo-router';
import { closeFillSheet } from '@/lib/stores/fill-sheet';

export function pushFromFillSheet(route: Href): void {
  closeFillSheet();
  router.push(route);
}

/** The sheet can be open over a pushed screen, which must be popped to reach the tabs. */
export function openMissionsFromFillSheet(): void {
  closeFillSheet();
  if (router.canDismiss()) router.dismissTo('/missions');
  else router.navigate('/missions');
}
