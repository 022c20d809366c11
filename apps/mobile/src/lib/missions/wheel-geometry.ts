import { ROULETTE_PRIZES } from '@cheerline/shared/rules/missions';

// Angles are in degrees, clockwise from the pointer at the top. Segment 0 starts at angle 0.
export const FULL_TURN = 360;
export const SEGMENT_ANGLE = FULL_TURN / ROULETTE_PRIZES.length;

export function getSegmentCenterAngle(segmentIndex: number): number {
  return (segmentIndex + 0.5) * SEGMENT_ANGLE;
}

/**
 * Returns the smallest rotation of at least `minRotation` that puts `prize` under the pointer.
 * Without a prize, the pointer rests on a segment boundary.
 */
export function calculateStopRotation(prize: number | undefined, minRotation = 0): number {
  const segmentIndex = ROULETTE_PRIZES.findIndex(({ points }) => points === prize);
  const prizeAngle = segmentIndex === -1 ? 0 : getSegmentCenterAngle(segmentIndex);
  return Math.ceil((minRotation + prizeAngle) / FULL_TURN) * FULL_TURN - prizeAngle;
}
