// The server stops counting at these caps, so a count costs the same however long its list grows.
export const UNREAD_COUNT_CAP = 100;
export const QUEUE_COUNT_CAP = 1000;

/** Formats a count that reached `cap` as a lower bound, such as "99+". */
export function formatCappedCount(count: number, cap: number): string {
  return count < cap ? String(count) : `${cap - 1}+`;
}
