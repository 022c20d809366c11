import { toDayKey } from '@cheerline/shared/rules/calendar';
import { create } from 'zustand';

const TICK_INTERVAL_MS = 1000;

let serverOffsetMs = 0;

function getServerTime(): Date {
  return new Date(Date.now() + serverOffsetMs);
}

function readClock() {
  const now = getServerTime();
  return { now, dayKey: toDayKey(now) };
}

/** Updates once per second. Select `dayKey` alone to render once per day. */
export const useServerClockStore = create(readClock);

export function synchronizeServerClock(serverTime: Date): void {
  serverOffsetMs = serverTime.getTime() - Date.now();
  useServerClockStore.setState(readClock());
}

/** Returns the function that stops the ticks. */
export function startServerClock(): () => void {
  const timer = setInterval(() => useServerClockStore.setState(readClock()), TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}
