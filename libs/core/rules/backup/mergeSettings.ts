import { SETTINGS } from '../../../common/records/catalogue';
import type {
  Place,
  StoredCalculation,
} from '../../../common/records/settings';
import { sameJson } from '../sameJson';
import { defaultCalculation } from '../timetable/countryDefaults';
import type { UserSettings } from './userData';

/** What the user has chosen on this phone stays. The file fills in what is still at its default. */
function chosen<Value>(mine: Value, theirs: Value, unset: Value): Value {
  return sameJson(mine, unset) ? theirs : mine;
}

function fieldByField<Value extends object>(
  mine: Value,
  theirs: Value,
  unset: Value,
): Value {
  const merged = { ...mine };
  for (const field of Object.keys(unset) as (keyof Value)[]) {
    merged[field] = chosen(mine[field], theirs[field], unset[field]);
  }
  return merged;
}

/** A method and offsets that were chosen in another country are not taken. */
function mergeCalculation(
  mine: UserSettings,
  theirs: UserSettings,
  { country }: Place,
): StoredCalculation {
  const usual = defaultCalculation(country);
  const offered = theirs.place?.country === country && theirs.calculation;
  return fieldByField(mine.calculation ?? usual, offered || usual, usual);
}

export function mergeSettings(
  mine: UserSettings,
  theirs: UserSettings,
): UserSettings {
  const { preferences, adhan, hijri, fasting, names } = SETTINGS;
  const place = mine.place ?? theirs.place;
  return {
    preferences: {
      ...fieldByField(mine.preferences, theirs.preferences, preferences.empty),
      // A phone that is in use keeps its own answer, since a no looks like the default.
      crashReports: (mine.place ? mine : theirs).preferences.crashReports,
    },
    place,
    calculation: place && mergeCalculation(mine, theirs, place),
    adhan: chosen(mine.adhan, theirs.adhan, adhan.empty),
    hijri: chosen(mine.hijri, theirs.hijri, hijri.empty),
    fasting: {
      ...fieldByField(mine.fasting, theirs.fasting, fasting.empty),
      goals: { ...theirs.fasting.goals, ...mine.fasting.goals },
    },
    names: {
      ...fieldByField(mine.names, theirs.names, names.empty),
      favourites: [
        ...new Set([...mine.names.favourites, ...theirs.names.favourites]),
      ],
    },
    azkar: { ...mine.azkar, ...theirs.azkar, ...mine.azkar },
  };
}
