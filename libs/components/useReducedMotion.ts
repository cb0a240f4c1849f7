import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Undefined for the moment that the phone takes to answer. */
export function useReducedMotion(): boolean | undefined {
  const [reduced, setReduced] = useState<boolean>();
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
  }, []);
  return reduced;
}
