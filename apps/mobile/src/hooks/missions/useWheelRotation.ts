import { useCallback } from 'react';
import { Easing, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { calculateStopRotation, FULL_TURN } from '@/lib/missions/wheel-geometry';

const TURN_DURATION_MS = 500;
const MIN_DECELERATION_ANGLE = 2 * FULL_TURN;

export function useWheelRotation(initialPrize: number | undefined) {
  const rotation = useSharedValue(calculateStopRotation(initialPrize));

  /** Turns at a constant speed until `decelerateToPrize` or `jumpToPrize` is called. */
  function startRotation(): void {
    const oneTurn = withTiming(rotation.get() + FULL_TURN, {
      duration: TURN_DURATION_MS,
      easing: Easing.linear,
    });
    rotation.set(withRepeat(oneTurn, -1));
  }

  function decelerateToPrize(prize: number | undefined): Promise<void> {
    const currentRotation = rotation.get();
    const stopRotation = calculateStopRotation(prize, currentRotation + MIN_DECELERATION_ANGLE);
    // Quadratic easing starts at twice its average speed, so this duration continues at the current speed.
    const duration = (2 * TURN_DURATION_MS * (stopRotation - currentRotation)) / FULL_TURN;
    return new Promise((resolve) => {
      const onStop = () => resolve();
      rotation.set(
        withTiming(stopRotation, { duration, easing: Easing.out(Easing.quad) }, () => scheduleOnRN(onStop)),
      );
    });
  }

  const jumpToPrize = useCallback(
    (prize: number | undefined) => rotation.set(calculateStopRotation(prize)),
    [rotation],
  );

  return { rotation, startRotation, decelerateToPrize, jumpToPrize };
}
