import { PRAYERS } from '../../libs/common/constants/prayers';
import { PREFERENCES, TASBIH } from '../../libs/common/records/catalogue';
import {
  addDays,
  datesFrom,
  daysBetween,
  weekdayOf,
} from '../../libs/common/time/dates';
import type { UserData } from '../../libs/core/rules/backup/userData';
import { buildHijriCalendar, RAMADAN } from '../../libs/core/rules/hijri';
import { placeOfTown } from '../../libs/core/rules/savedPlace';
import { defaultCalculation } from '../../libs/core/rules/timetable/countryDefaults';
import { userDataOf } from '../../libs/redux/backup/gather';
import { recordValuesOf } from '../../libs/redux/backup/scatter';
import { encodeRecord, isBlank } from '../../libs/redux/storage/recordFormat';
import { CAIRO } from './places';

/** Near the end of a month, when its record of marks is largest. */
export const SAMPLE_DAY = '2036-12-30';
export const SAMPLE_NOW = `${SAMPLE_DAY}T11:00:00.000Z`;

const WORDS =
  'الحمد لله على نعمة الصحة والأهل كان اليوم هادئا قرأت ومشيت وتعلمت شيئا من الصبر'.split(
    ' ',
  );

const sentence = (seed: number, length: number): string =>
  Array.from(
    { length },
    (_, index) => WORDS[(seed + index * index) % WORDS.length],
  ).join(' ');

/** A sample store: five marks and a reflection in Arabic every day, all Ramadan and every Monday fasted, and a period every four weeks. */
export function storeAfterDays(days: number): [string, string][] {
  const settings = {
    ...userDataOf({}).settings,
    place: placeOfTown(CAIRO, 0),
    calculation: defaultCalculation(CAIRO.country),
    preferences: { ...PREFERENCES.empty, language: 'ar' as const },
  };
  const data: UserData = { ...userDataOf({}), settings, periods: [] };
  const hijri = buildHijriCalendar([]);

  for (const date of datesFrom(addDays(SAMPLE_DAY, -days), days)) {
    const updatedAt = `${date}T19:00:00.000Z`;
    const seed = daysBetween(date, SAMPLE_DAY);
    const inRamadan = hijri.dateOf(date).month === RAMADAN;
    data.marks[date] = Object.fromEntries(
      PRAYERS.map(prayer => [
        prayer,
        { status: 'prayed', loggedAt: updatedAt },
      ]),
    );
    data.entries[date] = {
      intention: sentence(seed, 15),
      reflection: sentence(seed + 1, 120),
      gratitude: [2, 3, 4].map(line => sentence(seed + line, 6)),
      createdAt: updatedAt,
      updatedAt,
    };
    if (inRamadan || weekdayOf(date) === 1) {
      data.fasts[date] = {
        type: inRamadan ? 'ramadan' : 'sunnah',
        status: 'kept',
        note: '',
        updatedAt,
      };
    }
    if (seed % 28 === 12) {
      data.periods.push({
        id: date,
        start: `${date}T09:00`,
        end: `${addDays(date, 6)}T09:00`,
        updatedAt,
      });
    }
  }
  return Object.entries(recordValuesOf(data, TASBIH.empty))
    .filter(([, value]) => !isBlank(value))
    .map(([key, value]) => [key, encodeRecord(value)]);
}
