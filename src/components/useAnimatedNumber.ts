import { useEffect, useRef } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../theme/metrics';

const TIMING = {
  duration: ANIMATION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};

/** Returns a value that eases to each new `target`, or jumps to it under Reduce Motion. */
export function useAnimatedNumber(
  target: number,
  initialValue = target,
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  const previousTarget = useRef(initialValue);
  useEffect(() => {
    if (target !== previousTarget.current) {
      previousTarget.current = target;
      value.set(withTiming(target, TIMING));
    }
  }, [target, value]);
  return value;
}
