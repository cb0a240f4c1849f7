import * as v from 'valibot';
import { BACKGROUNDS, LANGUAGES, THEMES } from '../constants/appearance';
import {
  CUSTOM_ANGLE_RANGE,
  HIGH_LAT_RULES,
  MADHABS,
  MAX_ELEVATION_M,
  MAX_HIJRI_SHIFT_DAYS,
  MAX_OFFSET_MINUTES,
} from '../constants/calculation';
import { DAY_TIMES, PRAYERS } from '../constants/prayers';
import { isKnownZone } from '../time/zones';
import { integerIn, numberIn, timestampField } from './fields';

/** A null language or theme follows the phone. */
export const preferencesSchema = v.object({
  language: v.nullable(v.picklist(LANGUAGES)),
  theme: v.nullable(v.picklist(THEMES)),
  backgroundId: v.nullable(v.picklist(BACKGROUNDS)),
  crashReports: v.boolean(),
});
export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const placeSchema = v.object({
  id: v.string(),
  name: v.string(),
  arabicName: v.optional(v.string()),
  urduName: v.optional(v.string()),
  region: v.optional(v.string()),
  country: v.optional(v.string()),
  lat: numberIn({ min: -90, max: 90 }),
  lon: numberIn({ min: -180, max: 180 }),
  groundM: v.optional(numberIn({ min: -500, max: 9000 })),
  tz: v.pipe(v.string(), v.check(isKnownZone)),
  source: v.picklist(['gps', 'search', 'manual']),
  savedAt: timestampField,
});
export type Place = v.InferOutput<typeof placeSchema>;

/** `method` is any text, so that an unknown one costs no other setting. */
export const calculationSchema = v.object({
  method: v.string(),
  customAngles: v.object(
    v.entriesFromList(['fajr', 'isha'], numberIn(CUSTOM_ANGLE_RANGE)),
  ),
  madhab: v.picklist(MADHABS),
  highLatRule: v.picklist(HIGH_LAT_RULES),
  elevationM: numberIn({ min: 0, max: MAX_ELEVATION_M }),
  offsets: v.object(
    v.entriesFromList(
      DAY_TIMES,
      integerIn({ min: -MAX_OFFSET_MINUTES, max: MAX_OFFSET_MINUTES }),
    ),
  ),
});
export type StoredCalculation = v.InferOutput<typeof calculationSchema>;

export const ADHAN_MODES = ['voice', 'silent', 'off'] as const;
export type AdhanMode = (typeof ADHAN_MODES)[number];

/** An empty or unknown `voiceId` means the first voice that suits the prayer. */
const adhanPrefSchema = v.object({
  mode: v.picklist(ADHAN_MODES),
  voiceId: v.string(),
});
export type AdhanPref = v.InferOutput<typeof adhanPrefSchema>;

export const adhanSchema = v.object(
  v.entriesFromList(PRAYERS, adhanPrefSchema),
);
export type AdhanPrefs = v.InferOutput<typeof adhanSchema>;

export const hijriCorrectionsSchema = v.array(
  v.object({
    year: integerIn({ min: 1300, max: 1600 }),
    month: integerIn({ min: 1, max: 12 }),
    shift: integerIn({ min: -MAX_HIJRI_SHIFT_DAYS, max: MAX_HIJRI_SHIFT_DAYS }),
  }),
);

/** What Today has asked and need not ask again. */
export const answersSchema = v.object({
  /** The phone's zone when the place was last known to be right. */
  phoneZone: v.string(),
  /** The country that the calculation was chosen for, while the offer after a move is unanswered. */
  movedFrom: v.nullable(v.string()),
  dismissed: v.array(v.string()),
});
export type Answers = v.InferOutput<typeof answersSchema>;

export const entitlementSchema = v.object({
  premium: v.boolean(),
  productId: v.optional(v.string()),
  expiresAt: v.optional(timestampField),
  checkedAt: timestampField,
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;
