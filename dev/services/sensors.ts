import type { Compass } from '../../libs/core/ports/Compass';
import type { Locator } from '../../libs/core/ports/Locator';
import { parseCoordinates } from '../../libs/core/rules/coordinates';
import { pretendPhone } from '../pretendPhone';

const askTheBrowser: Locator['locate'] = () =>
  new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ point: { lat: coords.latitude, lon: coords.longitude } }),
      error =>
        resolve({
          fault:
            error.code === error.PERMISSION_DENIED ? 'refused' : 'unavailable',
        }),
      { timeout: 10000 },
    ),
  );

export const locator: Locator = {
  async locate() {
    const { location, point } = pretendPhone.get();
    if (location !== 'the point below') {
      return location === 'refused' ? { fault: 'refused' } : askTheBrowser();
    }
    const reading = parseCoordinates(point, '');
    return 'point' in reading ? reading : { fault: 'unavailable' };
  },
};

export const compass: Compass = {
  watch(onReading, onAbsent) {
    function report(): void {
      const { compass: quality, heading } = pretendPhone.get();
      if (quality === 'absent') {
        onAbsent();
      } else {
        onReading({ heading, accuracy: quality === 'good' ? 5 : 45 });
      }
    }
    report();
    return pretendPhone.subscribe(report);
  },
};
