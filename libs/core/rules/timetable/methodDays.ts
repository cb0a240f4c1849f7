import { MINUTE_MS } from '../../../common/constants/durations';
import type { DayTime } from '../../../common/constants/prayers';
import type { GeoPoint } from '../../../common/types/geo';
import type { Instant } from '../../../common/types/time';
import type { Calculation } from '../../../common/types/timetable';
import type { Profile } from './profiles';
import { ownMoment } from './readings';
import { remembered } from './remembered';
import { shortNightRule } from './shortNights';
import { sunTimes } from './sun';
import type { Sky } from './sun';
import { SUNSET_ALTITUDE, horizonDip, msFromNoon, sunAt } from './sunGeometry';
import { byNightShare, byRule, limited } from './twilight';
import type { Ruling } from './twilight';

/** `at` includes the margin and the elevation, and is not yet rounded. */
export interface MethodTime extends Ruling {
  marginMs: number;
  elevationMs: number;
  /** The real zenith or sunset, which an alert has to wait for. */
  notBefore?: Instant;
}

export type MethodDay = Record<DayTime, MethodTime>;

const moved = (
  { at, rule, estimated }: Ruling,
  marginMs: number,
  elevationMs: number,
): MethodTime => ({
  at: at + marginMs + elevationMs,
  rule,
  estimated,
  marginMs,
  elevationMs,
});

/** How long the sun takes between the level horizon and one that lies `dip` degrees lower. */
function sinkingMs(lat: number, around: Instant, dip: number): number {
  if (dip === 0) {
    return 0;
  }
  const { declination } = sunAt(around);
  return (
    msFromNoon(lat, declination, SUNSET_ALTITUDE - dip) -
    msFromNoon(lat, declination, SUNSET_ALTITUDE)
  );
}

/** A method's times at one point, day by day. Near the poles they can be `NaN` or out of order. */
export function methodDays(
  { lat, lon }: GeoPoint,
  profile: Profile,
  { madhab, highLatRule, elevationM }: Calculation,
): (day: number, inRamadan: boolean) => MethodDay {
  const sky: Sky = {
    lat,
    lon,
    fajrAngle: profile.fajr,
    ishaAngle: typeof profile.isha === 'number' ? profile.isha : NaN,
    shadows: madhab === 'hanafi' ? 2 : 1,
  };
  const read = profile.reading ?? ownMoment;
  const sunOn = remembered(day => sunTimes(sky, day));
  const atNight = shortNightRule(profile, sky, sunOn, highLatRule);

  return (day: number, inRamadan: boolean): MethodDay => {
    const real = sunOn(day);
    const sun = read(real, sky, day);
    const margins = inRamadan
      ? { ...profile.margins, ...profile.ramadanMargins }
      : profile.margins;
    const marginMs = (name: DayTime): number =>
      (margins?.[name] ?? 0) * MINUTE_MS;
    const withMargin = (name: DayTime, ruling: Ruling): MethodTime =>
      moved(ruling, marginMs(name), 0);

    const twilight = (name: 'fajr' | 'isha', degrees: number): MethodTime =>
      withMargin(
        name,
        atNight(name, day, byRule(sun[name], { kind: 'angle', degrees })),
      );

    function onHorizon(name: 'sunrise' | 'maghrib'): MethodTime {
      const sign = name === 'sunrise' ? -1 : 1;
      const dip = profile.horizon?.[name] ?? 0;
      const byMethod = sinkingMs(lat, sun[name], dip);
      const inAll = sinkingMs(lat, sun[name], dip + horizonDip(elevationM));
      return moved(
        byRule(sun[name], { kind: 'horizon' }),
        marginMs(name) + sign * byMethod,
        sign * (inAll - byMethod),
      );
    }

    function afterSunset(degrees: number): MethodTime {
      const at =
        sun.maghrib + sinkingMs(lat, sun.maghrib, degrees + SUNSET_ALTITUDE);
      // A seventh of the night is the earliest that any rule puts Isha.
      const latest = byNightShare(
        sunOn,
        'isha',
        day,
        'seventhOfNight',
        degrees,
      );
      return withMargin(
        'maghrib',
        limited('isha', byRule(at, { kind: 'angle', degrees }), latest),
      );
    }

    function isha(maghrib: MethodTime): MethodTime {
      if (typeof profile.isha === 'number') {
        return twilight('isha', profile.isha);
      }
      const longer = inRamadan ? profile.isha.inRamadan : undefined;
      const minutes = longer ?? profile.isha.minutes;
      const at = maghrib.at + minutes * MINUTE_MS;
      const latest = byNightShare(
        sunOn,
        'isha',
        day,
        'middleOfNight',
        sky.ishaAngle,
      );
      return at <= latest.at
        ? {
            ...maghrib,
            at,
            marginMs: 0,
            rule: {
              kind: 'afterMaghrib',
              minutes,
              ramadan: longer !== undefined,
            },
          }
        : withMargin('isha', latest);
    }

    const maghrib = profile.maghrib
      ? afterSunset(profile.maghrib)
      : onHorizon('maghrib');
    return {
      fajr: twilight('fajr', profile.fajr),
      sunrise: onHorizon('sunrise'),
      dhuhr: {
        ...withMargin('dhuhr', byRule(sun.dhuhr, { kind: 'noon' })),
        notBefore: real.dhuhr,
      },
      asr: withMargin(
        'asr',
        byRule(sun.asr, { kind: 'shadow', lengths: sky.shadows }),
      ),
      maghrib: {
        ...maghrib,
        notBefore: profile.maghrib
          ? maghrib.at
          : real.maghrib + maghrib.elevationMs,
      },
      isha: isha(maghrib),
    };
  };
}
