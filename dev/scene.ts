import { LANGUAGES, THEMES } from '../libs/common/constants/appearance';
import { PLACE, PREFERENCES } from '../libs/common/records/catalogue';
import type { Services } from '../libs/core/ports/Services';
import { placeOfTown } from '../libs/core/rules/savedPlace';
import { defaultCalculation } from '../libs/core/rules/timetable/countryDefaults';
import { loadLaunchRecords } from '../libs/redux/actions/lifecycle';
import { finishOnboarding } from '../libs/redux/actions/place';
import { refreshEntitlement } from '../libs/redux/actions/premium';
import { patchRecord } from '../libs/redux/actions/records';
import type { AppStore } from '../libs/redux/buildStore';
import { selectRecord } from '../libs/redux/selectors/records';
import { pretendPhone, SWITCHES } from './pretendPhone';

/** `{ [field]: value }` if the parameter is one of the options, and otherwise nothing. */
function given<Field extends string, Option extends string>(
  field: Field,
  parameter: string | null,
  options: readonly Option[],
): Partial<Record<Field, Option>> {
  const value = options.find(option => option === parameter?.toLowerCase());
  return value ? ({ [field]: value } as Record<Field, Option>) : {};
}

export function setPhoneScene(scene: URLSearchParams): void {
  // An address bar turns the plus of a UTC offset into a space.
  const now = Date.parse(scene.get('now')?.replace(/(T\S+) /, '$1+') ?? '');
  pretendPhone.set({
    ...(Number.isFinite(now) && { clockAheadMs: now - Date.now() }),
    ...given('premium', scene.get('premium'), SWITCHES.premium),
    ...given('platform', scene.get('platform'), SWITCHES.platform),
    ...given('textSize', scene.get('text'), SWITCHES.textSize),
  });
}

export async function setStoreScene(
  scene: URLSearchParams,
  { places, clock, alertAccess }: Services,
  { dispatch, getState }: AppStore,
): Promise<void> {
  const preferences = {
    ...given('language', scene.get('lang'), LANGUAGES),
    ...given('theme', scene.get('theme'), THEMES),
  };
  if (Object.keys(preferences).length > 0) {
    await dispatch(patchRecord(PREFERENCES, preferences));
  }
  if (scene.has('premium')) {
    await Promise.allSettled([dispatch(refreshEntitlement())]);
  }
  const city = scene.get('city');
  const [town] = city ? await places.search(city) : [];
  if (town) {
    await dispatch(loadLaunchRecords());
    if (selectRecord(getState(), PLACE)?.id !== town.id) {
      await alertAccess.requestPermission();
      const place = placeOfTown(town, clock.now());
      await dispatch(
        finishOnboarding(place, defaultCalculation(town.country), 'voice'),
      );
    }
  }
}
