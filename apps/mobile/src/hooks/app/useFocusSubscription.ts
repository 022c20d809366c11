import { useIsFocused } from 'expo-router';

/**
 * Spread into the options of a query on a screen that stays mounted, such as a tab.
 * The query then refetches when the screen regains focus, and stops polling while it is covered.
 */
export function useFocusSubscription(): { subscribed: boolean } {
  return { subscribed: useIsFocused() };
}
