import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import type { Locator } from '../../libs/core/ports/Locator';

async function mayLocate(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  }
  // Android 12 asks for both together, and the user may give only the coarse one.
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return Object.values(answers).includes(PermissionsAndroid.RESULTS.GRANTED);
}

export const deviceLocator: Locator = {
  async locate() {
    if (!(await mayLocate())) {
      return { fault: 'refused' };
    }
    return new Promise(resolve =>
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ point: { lat: coords.latitude, lon: coords.longitude } }),
        () => resolve({ fault: 'unavailable' }),
        {
          accuracy: { android: 'high', ios: 'nearestTenMeters' },
          timeout: 20000,
          maximumAge: 30000,
        },
      ),
    );
  },
};
