import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

/** An animated value that glides to `target`, or jumps there if the user has asked for less motion. */
export function useEasedValue(
  target: number,
  from: number = target,
): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  const reduced = useReducedMotion();
  useEffect(() => {
    if (reduced !== undefined) {
      Animated.timing(value, {
        toValue: target,
        duration: reduced ? 0 : 260,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    }
  }, [value, target, reduced]);
  return value;
}
