import { ROULETTE_PRIZES } from '@cheerline/shared/rules/missions';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateStopRotation, getSegmentCenterAngle } from './wheel-geometry';

const segmentIndexes = fc.nat(ROULETTE_PRIZES.length - 1);
const rotations = fc.nat(100_000);

test("the stop rotation puts the prize's segment under the pointer", () => {
  const property = fc.property(segmentIndexes, rotations, (segmentIndex, minRotation) => {
    const rotation = calculateStopRotation(ROULETTE_PRIZES[segmentIndex].points, minRotation);
    expect((getSegmentCenterAngle(segmentIndex) + rotation) % 360).toBe(0);
  });
  fc.assert(property, { seed: 1 });
});

test('the wheel never turns backwards to reach a prize', () => {
  const property = fc.property(segmentIndexes, rotations, (segmentIndex, minRotation) => {
    const rotation = calculateStopRotation(ROULETTE_PRIZES[segmentIndex].points, minRotation);
    expect(rotation).toBeGreaterThanOrEqual(minRotation);
  });
  fc.assert(property, { seed: 1 });
});
