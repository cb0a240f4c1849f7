import type { GeoPoint } from '../../common/types/geo';
import { asciiDigits } from './digits';
import { foldText, wordsOf } from './fold';

export type CoordinateFault =
  | 'empty'
  | 'unreadable'
  | 'outOfRange'
  | 'wrongHemisphere'
  | 'conflictingSign';

type Field = 'latitude' | 'longitude';

type Reading = { point: GeoPoint } | { field: Field; fault: CoordinateFault };

const MAX_LENGTH = 100;

const AXES = {
  latitude: {
    limit: 90,
    positive: wordsOf('N north nord شمال شمالاً شمالی'),
    negative: wordsOf('S south sud جنوب جنوباً جنوبی'),
  },
  longitude: {
    limit: 180,
    positive: wordsOf('E east est Ost شرق شرقاً مشرق مشرقی'),
    negative: wordsOf('W west ouest غرب غرباً مغرب مغربی'),
  },
};

/** O is west in French and east in German, so it is recognised but fits no axis. */
const HEMISPHERES = Object.values(AXES)
  .flatMap(axis => [...axis.positive, ...axis.negative])
  .concat('o');

const WORD = /[a-zü\u0621-\u0652\u06CC]+/g;
const NUMBER = '(\\d+(?:[.,]\\d*)?|\\.\\d+)';

/** The sign may trail, where right-to-left typing leaves it. */
const ANGLE = new RegExp(
  `^([+-]?) ?${NUMBER}(?:(?: ?[°:] ?| )${NUMBER}` +
    `(?:(?: ?[':] ?| )${NUMBER}(?: ?")?| ?')?| ?°)? ?([+-]?)$`,
);

function tidy(text: string): string {
  return asciiDigits(text)
    .toLowerCase()
    .replace(/[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069()[\]]/g, '')
    .replace(/[\u2010-\u2015\u2212\uFF0D]/g, '-')
    .replace(/[\u066B\u06D4\uFF0E]/g, '.')
    .replace(/[\u060C\u066C\uFF0C]/g, ',')
    .replace(/[\u061B/]/g, ';')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´`]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/[,;] ?$/, '')
    .trim();
}

function readAngle(text: string, field: Field): number | CoordinateFault {
  if (!text) {
    return 'empty';
  }
  const [word = '', ...otherWords] = text.match(WORD) ?? [];
  const hemisphere = foldText(word);
  const angle =
    text.length <= MAX_LENGTH && ANGLE.exec(text.replace(WORD, '').trim());
  const strayWord =
    word &&
    !(
      HEMISPHERES.includes(hemisphere) &&
      (text.startsWith(word) || text.endsWith(word))
    );
  if (!angle || strayWord || otherWords.length > 0) {
    return 'unreadable';
  }

  const sign = angle[1] + angle[5];
  const parts = angle.slice(2, 5).filter(Boolean);
  if (sign.length > 1 || parts.slice(0, -1).some(part => /\D/.test(part))) {
    return 'unreadable';
  }

  const { limit, positive, negative } = AXES[field];
  const named = hemisphere && (negative.includes(hemisphere) ? '-' : '+');
  if (hemisphere && ![...positive, ...negative].includes(hemisphere)) {
    return 'wrongHemisphere';
  }
  if (sign && named && sign !== named) {
    return 'conflictingSign';
  }

  const [degrees, minutes = 0, seconds = 0] = parts.map(part =>
    Number(part.replace(',', '.')),
  );
  const size = degrees + minutes / 60 + seconds / 3600;
  if (size > limit || minutes >= 60 || seconds >= 60) {
    return 'outOfRange';
  }
  return size > 0 && (sign || named) === '-' ? -size : size;
}

function readPoint(latitude: string, longitude: string): Reading {
  const lat = readAngle(latitude, 'latitude');
  const lon = readAngle(longitude, 'longitude');
  if (typeof lat === 'string') {
    return { field: 'latitude', fault: lat };
  }
  return typeof lon === 'string'
    ? { field: 'longitude', fault: lon }
    : { point: { lat, lon } };
}

/** From the surest separator to the least sure: a bare comma may be a decimal one. */
const PAIR_SEPARATORS = [/;|, /g, / /g, /,/g, /[ns]|(?=[eow])/g];

/** A pair is read only if there is a single way to cut it in two. */
function readPair(text: string): Reading | undefined {
  for (const separator of PAIR_SEPARATORS) {
    const readings = Array.from(text.matchAll(separator), match => {
      const cut = match.index + match[0].length;
      return readPoint(tidy(text.slice(0, cut)), tidy(text.slice(cut)));
    }).filter(
      reading =>
        'point' in reading || !['empty', 'unreadable'].includes(reading.fault),
    );
    if (readings.length > 0) {
      return readings.length === 1 ? readings[0] : undefined;
    }
  }
  return undefined;
}

/** Reads the form's two fields, or a whole pair pasted into the first. */
export function parseCoordinates(latitude: string, longitude: string): Reading {
  const [first, second] = [tidy(latitude), tidy(longitude)];
  const mayBePair =
    !second &&
    first.length <= MAX_LENGTH &&
    typeof readAngle(first, 'latitude') === 'string';
  return (mayBePair && readPair(first)) || readPoint(first, second);
}
