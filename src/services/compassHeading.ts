import CompassHeading from 'react-native-compass-heading';
import type { Compass } from '../../libs/core/ports/Compass';

const SMALLEST_TURN_DEGREES = 1;

/** Our patch of the library makes it report real accuracy, and reject where there is no compass. */
export const compassHeading: Compass = {
  watch(onReading, onAbsent) {
    CompassHeading.start(SMALLEST_TURN_DEGREES, onReading).catch(onAbsent);
    return () => {
      CompassHeading.stop();
    };
  },
};
