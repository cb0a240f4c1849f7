import { DAY_MS } from '../../libs/common/constants/durations';
import { DAY_TIMES } from '../../libs/common/constants/prayers';
import { addDays, daysBetween } from '../../libs/common/time/dates';
import { dateInZone } from '../../libs/common/time/zones';
import { nameIndexOn } from '../../libs/core/rules/names/nameOfDay';
import { nextPrayer } from '../../libs/core/rules/prayerDay';
import { activeCounter, withWidgetTaps } from '../../libs/core/rules/tasbih';
import { eachTime } from '../../libs/core/rules/timetable/eachTime';
import cases from '../fixtures/widgetCases.json';

it.each(cases.nameOfDay)(
  'the Name of $date is at $index',
  ({ date, index }) => {
    expect(nameIndexOn(date)).toBe(index);
  },
);

// Beyond its snapshot a widget has no answer, while the app always has one.
it.each(cases.nextPrayer.filter(({ expected }) => expected))(
  'the next prayer, $name',
  ({ days, now, expected }) => {
    const first = dateInZone(days[0][2] * 1000, 'UTC');
    function on(date) {
      const index = daysBetween(first, date);
      const nearest = Math.min(Math.max(index, 0), days.length - 1);
      return eachTime(name => ({
        at:
          days[nearest][DAY_TIMES.indexOf(name)] * 1000 +
          (index - nearest) * DAY_MS,
      }));
    }
    expect(nextPrayer({ tz: 'UTC', on }, now * 1000)).toMatchObject({
      date: addDays(first, expected.day),
      prayer: DAY_TIMES[expected.slot],
    });
  },
);

it.each(cases.tasbihCount)(
  'the tasbih’s count, $name',
  ({ snapshot: { counterId, count, tallyId, tapsSeen }, tally, expected }) => {
    const tasbih = {
      counters: [{ id: counterId, count }],
      activeId: counterId,
      collected: { tallyId, taps: { [counterId]: tapsSeen } },
    };
    expect(
      activeCounter(
        withWidgetTaps(tasbih, tally ?? { tallyId: '', taps: {} }, 0),
      ).count,
    ).toBe(expected);
  },
);
