import fc from 'fast-check';
import { THEMES } from '../../libs/common/constants/appearance';
import { METHODS } from '../../libs/common/constants/calculation';
import { FAST_STATUSES, FAST_TYPES } from '../../libs/common/constants/fasting';
import { TRACKED_PRAYERS } from '../../libs/common/constants/prayers';
import {
  ADHAN,
  AZKAR_PROGRESS,
  FASTING,
  HIJRI,
  NAMES_PROGRESS,
  PREFERENCES,
} from '../../libs/common/records/catalogue';
import { ADHAN_MODES } from '../../libs/common/records/settings';
import { addDays } from '../../libs/common/time/dates';
import { wallMoment } from '../../libs/common/time/wallMoments';
import { correctMonth } from '../../libs/core/rules/hijri';
import {
  deleteEntry,
  logFast,
  markPrayer,
  savePeriod,
  writeEntry,
} from '../../libs/redux/actions/journal';
import { changeCalculation } from '../../libs/redux/actions/place';
import { changeRecord, patchRecord } from '../../libs/redux/actions/records';
import { changeCounter, startCounter } from '../../libs/redux/actions/tasbih';
import { MAKKAH } from '../fakes/places';
import { fakeServices } from '../fakes/services';
import { onboarded } from '../support/app';

const date = fc.nat(120).map(days => addDays('2026-11-20', days));
const moment = fc.tuple(date, fc.nat(1439)).map(parts => wallMoment(...parts));
const text = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom('الحمد لله', '=1+1', 'a "b",\r\nc', '\uFEFF x ', '__proto__'),
);
const oneOf = options => fc.constantFrom(...options);

const ACTIONS = {
  mark: markPrayer,
  write: writeEntry,
  deleteEntry,
  fast: logFast,
  period: (ends, open) => {
    const [start, end] = [...ends].sort();
    return savePeriod({ id: start, start, end: open ? null : end });
  },
  counter: (id, label) => startCounter({ label, target: null }, id),
  count: count => dispatch =>
    Promise.all(
      [ACTIONS.counter('a', ''), changeCounter(() => ({ count }))].map(
        dispatch,
      ),
    ),
  theme: theme => patchRecord(PREFERENCES, { theme }),
  method: method => changeCalculation({ method }),
  adhan: mode => patchRecord(ADHAN, { asr: { mode, voiceId: 'second' } }),
  fasting: days =>
    patchRecord(FASTING, { owedBefore: days, goals: { 2027: days } }),
  hijri: shift =>
    changeRecord(HIJRI, made => correctMonth(made, 1448, 9, shift)),
  favourite: number => patchRecord(NAMES_PROGRESS, { favourites: [number] }),
  azkar: day =>
    patchRecord(AZKAR_PROGRESS, { morning: { date: day, counts: { a: 1 } } }),
};

const doing = (name, ...values) => fc.tuple(fc.constant(name), ...values);

/** Things that a user does, each as an action's name and its arguments. */
export const doings = fc.array(
  fc.oneof(
    doing(
      'mark',
      date,
      oneOf(TRACKED_PRAYERS),
      oneOf(['prayed', 'excused', null]),
    ),
    doing(
      'write',
      date,
      fc.record({
        intention: text,
        reflection: text,
        gratitude: fc.array(text, { maxLength: 3 }),
      }),
    ),
    doing('deleteEntry', date),
    doing(
      'fast',
      date,
      fc.option(
        fc.record({
          type: oneOf(FAST_TYPES),
          status: oneOf(FAST_STATUSES),
          note: text,
        }),
      ),
    ),
    doing('period', fc.tuple(moment, moment), fc.boolean()),
    doing('counter', oneOf(['a', '7', 'name-1']), text),
    doing('count', fc.nat()),
    doing('theme', oneOf(THEMES)),
    doing('method', oneOf(METHODS)),
    doing('adhan', oneOf(ADHAN_MODES)),
    doing('fasting', fc.integer({ min: 1, max: 366 })),
    doing('hijri', fc.integer({ min: -2, max: 2 })),
    doing('favourite', fc.integer({ min: 1, max: 99 })),
    doing('azkar', date),
  ),
  { maxLength: 25, size: 'max' },
);

export async function perform(app, list) {
  for (const [name, ...values] of list) {
    app.clock.set(app.clock.now() + 1000);
    await app.run(ACTIONS[name](...values));
  }
}

/** The prayer widget's year is left waiting, which keeps each run short. */
export async function usedPhone(list = []) {
  const services = fakeServices('2027-04-01T09:00:00Z');
  services.clock.idle = () => new Promise(() => undefined);
  const app = await onboarded(services, MAKKAH);
  await perform(app, list);
  return app;
}
