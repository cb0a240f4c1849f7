/**
 * The files that TypeScript and native code exchange, one writer each.
 * Every text arrives translated and formatted, every instant in whole seconds
 * since 1970, every colour as `#RRGGBB`. A reader treats a missing file, a
 * damaged one and another `version` alike.
 */
export const SHARED_STORE_VERSION = 1;

export interface WidgetLook {
  language: string;
  rtl: boolean;
  background: string;
  text: string;
  muted: string;
  accent: string;
  hero: string;
  onHero: string;
}

/** One day's Name. For a Name said in a pair, the texts hold both. */
export interface NameCard {
  arabic: string;
  /** Empty in Arabic and Urdu. */
  transliteration: string;
  meaning: string;
  line: string;
  link: string;
}

export interface NamesSnapshot {
  version: number;
  look: WidgetLook;
  title: string;
  /** The card to show is at (the phone's date, in days since 1970-01-01) mod length. */
  cards: NameCard[];
}

export interface PrayerDay {
  hijri: string;
  /** Fajr, Sunrise, Dhuhr, Asr, Maghrib, Isha. */
  instants: number[];
  clocks: string[];
}

export interface PrayersSnapshot {
  version: number;
  look: WidgetLook;
  place: string;
  link: string;
  labels: string[];
  /** Which of the six can be the next prayer: all but Sunrise. */
  prayerSlots: number[];
  /** Before this instant the days do not cover the present. */
  validFrom: number;
  days: PrayerDay[];
}

export interface TasbihSnapshot {
  version: number;
  look: WidgetLook;
  /** False without premium: the widget then shows `label` and opens `link`. */
  enabled: boolean;
  counterId: string;
  label: string;
  /** The spoken name of the tap area. */
  action: string;
  link: string;
  count: number;
  /** 0 for no target. */
  target: number;
  /** The ten digits to write numbers with, from zero. */
  digits: string;
  /** The tally, and how many of its taps for this counter, that `count` includes. */
  tallyId: string;
  tapsSeen: number;
}

/** Written by the tasbih widget alone. Its numbers only ever grow. */
export interface TasbihTally {
  version: number;
  /** Random, and new whenever the file has to be started again. */
  tallyId: string;
  taps: Record<string, number>;
}

export interface RefillAlert {
  id: string;
  instant: number;
  /** The prayer day, as a key that sorts in date order. */
  day: string;
  title: string;
  body: string;
  /** The body to use when `day` is the last one scheduled. */
  closingBody: string;
  /** A bundled sound's file name, `default`, or empty for silence. */
  sound: string;
}

/** What the iOS background refresh schedules from. */
export interface RefillPlan {
  version: number;
  /** Schedule the alerts up to this many seconds ahead, and at most `limit`. */
  horizon: number;
  limit: number;
  link: string;
  alerts: RefillAlert[];
}

export interface SharedFiles {
  names: NamesSnapshot;
  prayers: PrayersSnapshot;
  tasbih: TasbihSnapshot;
  refill: RefillPlan;
}
