import * as v from 'valibot';
import { PRAYERS } from '../constants/prayers';
import { timestamp } from '../time/timestamps';
import {
  fastingOptionsSchema,
  fastsSchema,
  type FastingOptions,
  type FastsByDate,
} from './fasts';
import {
  entrySchema,
  monthMarksSchema,
  periodsSchema,
  type MonthMarks,
} from './journal';
import {
  azkarSchema,
  namesSchema,
  tasbihSchema,
  type AzkarProgress,
  type NamesProgress,
  type Tasbih,
} from './remembrance';
import {
  adhanSchema,
  answersSchema,
  calculationSchema,
  entitlementSchema,
  hijriCorrectionsSchema,
  placeSchema,
  preferencesSchema,
  type AdhanMode,
  type AdhanPrefs,
  type Answers,
  type Preferences,
} from './settings';

/** One key of the store: what it must hold, and its value while nothing is stored. */
export interface RecordRef<Value = unknown> {
  key: string;
  schema: v.GenericSchema<unknown, Value>;
  empty: Value;
}

/** Records of one shape, kept apart by day, month or year. */
export interface RecordFamily<Value> {
  prefix: string;
  of(id: string | number): RecordRef<Value>;
}

function record<Value>(
  key: string,
  schema: v.GenericSchema<unknown, Value>,
  empty: NoInfer<Value>,
): RecordRef<Value> {
  return { key, schema, empty };
}

function family<Value>(
  prefix: string,
  schema: v.GenericSchema<unknown, Value>,
  empty: NoInfer<Value>,
): RecordFamily<Value> {
  return { prefix, of: id => record(`${prefix}${id}`, schema, empty) };
}

export const adhanForAll = (mode: AdhanMode): AdhanPrefs =>
  Object.fromEntries(
    PRAYERS.map(prayer => [prayer, { mode, voiceId: '' }]),
  ) as AdhanPrefs;

export const PREFERENCES = record<Preferences>(
  'preferences',
  preferencesSchema,
  {
    language: null,
    theme: null,
    backgroundId: null,
    crashReports: false,
  },
);
export const PLACE = record('place', v.nullable(placeSchema), null);
export const CALCULATION = record(
  'calculation',
  v.nullable(calculationSchema),
  null,
);
export const ADHAN = record('adhan', adhanSchema, adhanForAll('voice'));
export const HIJRI = record('hijri', hijriCorrectionsSchema, []);
export const ANSWERS = record<Answers>('answers', answersSchema, {
  phoneZone: '',
  movedFrom: null,
  dismissed: [],
});
export const ENTITLEMENT = record(
  'entitlement',
  v.nullable(entitlementSchema),
  null,
);
export const PERIODS = record('periods', periodsSchema, []);
export const FASTING = record<FastingOptions>('fasting', fastingOptionsSchema, {
  goals: {},
  owedBefore: 0,
  suhoorAlert: true,
  suhoorMinutes: 45,
  iftarAlert: true,
  allowTashriq: false,
});
export const NAMES_PROGRESS = record<NamesProgress>('names', namesSchema, {
  favourites: [],
  study: { cover: 'meaning', shuffleSeed: null, position: 0 },
});
export const AZKAR_PROGRESS = record<AzkarProgress>('azkar', azkarSchema, {});
export const TASBIH = record<Tasbih>('tasbih', tasbihSchema, {
  counters: [
    { id: 'first', label: '', count: 0, target: 33, updatedAt: timestamp(0) },
  ],
  activeId: 'first',
  collected: { tallyId: '', taps: {} },
});

/** The single records that an export carries under `settings`. */
export const SETTINGS = {
  preferences: PREFERENCES,
  place: PLACE,
  calculation: CALCULATION,
  adhan: ADHAN,
  hijri: HIJRI,
  fasting: FASTING,
  names: NAMES_PROGRESS,
  azkar: AZKAR_PROGRESS,
};

export const MARKS = family<MonthMarks>('marks/', monthMarksSchema, {});
export const ENTRIES = family('entry/', v.nullable(entrySchema), null);
export const FASTS = family<FastsByDate>('fasts/', fastsSchema, {});
