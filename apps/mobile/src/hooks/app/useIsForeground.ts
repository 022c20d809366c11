import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToAppState = (onChange: () => void) => focusManager.subscribe(onChange);

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => focusManager.isFocused());
}
