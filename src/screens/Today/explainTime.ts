import type { DayTime } from '../../../libs/common/constants/prayers';
import type {
  Calculation,
  PrayerTime,
  TimeRule,
} from '../../../libs/common/types/timetable';
import type { Wording } from '../../../libs/localization/wording';

function explainRule(rule: TimeRule, { t, format }: Wording): string {
  switch (rule.kind) {
    case 'angle':
      return t('basis.angle', { angle: format.degrees(rule.degrees) });
    case 'shadow':
      return t(rule.lengths === 1 ? 'basis.shadowOnce' : 'basis.shadowTwice');
    case 'afterMaghrib':
      return t(rule.ramadan ? 'basis.ramadanIsha' : 'basis.afterMaghrib', {
        duration: format.duration(rule.minutes),
      });
    case 'nightShare':
      return t('basis.nightShare', {
        rule: t(`calculation.highLatRules.${rule.share}`),
      });
    default:
      return t(`basis.${rule.kind}`);
  }
}

/** How a time was reached, a sentence for each step. */
export function explainTime(
  name: DayTime,
  { basis, estimated }: PrayerTime,
  { method, offsets }: Calculation,
  wording: Wording,
): string[] {
  const { t, format } = wording;
  const moved = (cause: 'margin' | 'elevation' | 'offset', minutes: number) =>
    minutes !== 0 &&
    t(`basis.${cause}.${minutes > 0 ? 'later' : 'earlier'}`, {
      duration: format.duration(Math.abs(minutes)),
    });

  return [
    t('basis.method', { method: t(`methods.${method}`) }),
    explainRule(basis.rule, wording),
    basis.standInLatitude !== undefined &&
      t('basis.standInLatitude', {
        latitude: format.degrees(Math.abs(basis.standInLatitude)),
      }),
    estimated && t('basis.estimated'),
    moved('margin', basis.marginMinutes),
    moved('elevation', basis.elevationMinutes),
    moved('offset', basis.offsetMinutes),
    basis.offsetMinutes !== offsets[name] && t('basis.offsetLimited'),
  ].filter(sentence => sentence !== false);
}
