import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { GeoPoint } from '../../../libs/common/types/geo';
import { useServices } from '../../../libs/core/hooks/useServices';
import {
  continuedHeading,
  declination,
  needsCalibration,
  qiblaBearing,
  turnToward,
  type Turn,
} from '../../../libs/core/rules/qibla';

/** A sensor that starts and then says nothing is as good as none. */
const SILENCE_MS = 3000;

export interface Heading {
  /** From true north. It runs on past 360 and below 0, so that the dial never spins round. */
  degrees: number;
  turn: Turn;
  unreliable: boolean;
}

function onAppStateChange(listener: () => void): () => void {
  const changes = AppState.addEventListener('change', listener);
  return () => changes.remove();
}

/** The sensor runs only while the screen shows. */
export function useHeading(point: GeoPoint): Heading | 'waiting' | 'absent' {
  const { compass, clock } = useServices();
  const inFront = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState !== 'background',
  );
  const showing = useIsFocused() && inFront;
  const [heading, setHeading] = useState<Heading | 'waiting' | 'absent'>(
    'waiting',
  );

  useEffect(() => {
    if (!showing) {
      return;
    }
    const toTrue = declination(point, clock.now());
    const bearing = qiblaBearing(point);
    const giveUp = (): void => setHeading('absent');
    const silence = setTimeout(giveUp, SILENCE_MS);
    const stop = compass.watch(reading => {
      clearTimeout(silence);
      setHeading(before => {
        const last = typeof before === 'string' ? undefined : before;
        const degrees = continuedHeading(
          last?.degrees ?? 0,
          reading.heading + toTrue,
        );
        return {
          degrees,
          turn: turnToward(bearing, degrees, last?.turn),
          unreliable: needsCalibration(reading.accuracy),
        };
      });
    }, giveUp);
    return () => {
      clearTimeout(silence);
      stop();
    };
  }, [showing, compass, clock, point]);

  return heading;
}
