import type { HighLatRule } from '../../../common/constants/calculation';
import { diyanetSummer } from './diyanetSummer';
import type { Profile } from './profiles';
import { remembered } from './remembered';
import { seasonalLimits } from './sun';
import type { Sky, SunTimes } from './sun';
import { NIGHTWARD, byNightShare, limited } from './twilight';
import type { Ruling, Twilight } from './twilight';

const HIGH_LATITUDE = 48;
const MOONSIGHTING_HIGH_LATITUDE = 55;

type SunOn = (day: number) => SunTimes;

/** Takes the time that the angle gives, and returns the one that stands. */
type NightRule = (name: Twilight, day: number, byAngle: Ruling) => Ruling;

function chosenRule(sky: Sky, sunOn: SunOn, share: HighLatRule): NightRule {
  const degrees = { fajr: sky.fajrAngle, isha: sky.ishaAngle };
  return (name, day, byAngle) =>
    Math.abs(sky.lat) > HIGH_LATITUDE || Number.isNaN(byAngle.at)
      ? limited(
          name,
          byAngle,
          byNightShare(sunOn, name, day, share, degrees[name]),
        )
      : byAngle;
}

function diyanetRule(sky: Sky, profile: Profile): NightRule {
  const summerTime = diyanetSummer(sky, profile.margins);
  return (name, day, byAngle) => {
    const at = summerTime(name, day);
    return at === undefined
      ? byAngle
      : { at, rule: { kind: 'authoritySummer' }, estimated: true };
  };
}

function moonsightingRule(sky: Sky, sunOn: SunOn): NightRule {
  const limitsOn = remembered(day => seasonalLimits(sky, day));
  return (name, day, byAngle) => {
    const seasonal: Ruling = {
      at: limitsOn(day)[name],
      rule: { kind: 'seasonal' },
      estimated: Number.isNaN(byAngle.at),
    };
    if (Math.abs(sky.lat) < MOONSIGHTING_HIGH_LATITUDE) {
      return limited(name, byAngle, seasonal);
    }
    // `adhan` has this seventh only in the north. As there, both ends take it from the coming night.
    const { sunrise, maghrib } = sunOn(day);
    const length = (sunOn(day + 1).sunrise - maghrib) / 7;
    const seventh: Ruling = {
      at: (name === 'fajr' ? sunrise : maghrib) + NIGHTWARD[name] * length,
      rule: { kind: 'nightShare', share: 'seventhOfNight' },
      estimated: true,
    };
    return limited(name, seventh, seasonal);
  };
}

function wifaqRule(sky: Sky, sunOn: SunOn): NightRule {
  return (name, day, byAngle) => {
    if (name === 'isha') {
      return limited(
        name,
        byAngle,
        byNightShare(sunOn, name, day, 'seventhOfNight', sky.ishaAngle),
      );
    }
    if (!Number.isNaN(byAngle.at)) {
      return byAngle;
    }
    // Its tables find the middle of the night from the far ends of the two days around it.
    return {
      at: (sunOn(day - 1).sunrise + sunOn(day).maghrib) / 2,
      rule: { kind: 'nightShare', share: 'middleOfNight' },
      estimated: true,
    };
  };
}

export function shortNightRule(
  profile: Profile,
  sky: Sky,
  sunOn: SunOn,
  chosen: HighLatRule,
): NightRule {
  switch (profile.shortNights) {
    case 'diyanet':
      return diyanetRule(sky, profile);
    case 'moonsighting':
      return moonsightingRule(sky, sunOn);
    case 'wifaq':
      return wifaqRule(sky, sunOn);
    default:
      return chosenRule(sky, sunOn, chosen);
  }
}
