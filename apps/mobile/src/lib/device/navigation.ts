import { router, type Href } from 'expo-router';

/** A screen that was opened by a link has no history, and goes to `fallback` instead. */
export function navigateBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
