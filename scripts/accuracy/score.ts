import { DAY_MS, MINUTE_MS } from '../../libs/common/constants/durations';
import { DAY_TIMES } from '../../libs/common/constants/prayers';
import { dayNumber } from '../../libs/common/time/dates';
import type { Calculator } from './calculators';
import type { PrintedTable } from './tables';

/** In per cent. */
export interface Score {
  exact: number;
  withinOne: number;
  /** Maghribs more than a minute early, which would end a fast too soon. */
  earlyMaghrib: number;
}

const TARGET = {
  exact: 90,
  withinOne: 98.5,
  eachWithinOne: 90,
  earlyMaghrib: 0.5,
};

const percent = <T>(items: T[], counts: (item: T) => boolean): number =>
  (100 * items.filter(counts).length) / Math.max(items.length, 1);

export function score(table: PrintedTable, calculator: Calculator): Score {
  const errors = table.places.flatMap(place => {
    const timesOn = calculator(place, table.method);
    return place.days.flatMap(([date, ...minutes]) => {
      const times = timesOn(date);
      return DAY_TIMES.flatMap((name, column) => {
        const printed = minutes[column];
        const ours = Math.round(
          (times[name] - dayNumber(date) * DAY_MS) / MINUTE_MS,
        );
        return printed === null ? [] : { name, late: ours - printed };
      });
    });
  });
  return {
    exact: percent(errors, ({ late }) => late === 0),
    withinOne: percent(errors, ({ late }) => Math.abs(late) <= 1),
    earlyMaghrib: percent(
      errors.filter(({ name }) => name === 'maghrib'),
      ({ late }) => late < -1,
    ),
  };
}

/** Each authority weighs the same, however long its table. */
export function average(scores: Score[]): Score {
  const mean = (key: keyof Score): number =>
    scores.reduce((sum, one) => sum + one[key], 0) / scores.length;
  return {
    exact: mean('exact'),
    withinOne: mean('withinOne'),
    earlyMaghrib: mean('earlyMaghrib'),
  };
}

export function missedTargets(scores: Score[]): string[] {
  const mean = average(scores);
  const targets: [boolean, string][] = [
    [mean.exact >= TARGET.exact, `${TARGET.exact}% on the printed minute`],
    [
      mean.withinOne >= TARGET.withinOne,
      `${TARGET.withinOne}% within a minute`,
    ],
    [
      scores.every(one => one.withinOne >= TARGET.eachWithinOne),
      `${TARGET.eachWithinOne}% within a minute for every authority`,
    ],
    [
      mean.earlyMaghrib <= TARGET.earlyMaghrib,
      `at most ${TARGET.earlyMaghrib}% of Maghribs over a minute early`,
    ],
  ];
  return targets.filter(([isMet]) => !isMet).map(([, target]) => target);
}
