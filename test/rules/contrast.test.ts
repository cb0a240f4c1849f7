import { THEMES } from '../../libs/common/constants/appearance';
import { PALETTES } from '../../libs/styles/palettes';

const HUES = ['accent', 'gold', 'red', 'purple', 'blue', 'orange', 'pink'];

const channels = colour =>
  colour.match(/\w\w/g).map(hex => parseInt(hex, 16) / 255);

/** Of colours laid one over another, from an opaque one up. */
function luminance(...layers) {
  const [red, green, blue] = layers
    .map(channels)
    .reduce((under, over) =>
      under.map((value, i) => value + (over[i] - value) * over[3]),
    )
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const PAIRS = [
  ...['page', 'card', 'field', 'tint', 'goldTint', 'ornament'].flatMap(ground =>
    ['text', 'muted', 'accent', 'gold', 'red'].map(ink => [ink, ground]),
  ),
  ...HUES.flatMap(hue => [
    ['onHue', hue],
    [hue, 'card'],
  ]),
  ['muted', 'sea'],
  ['onSun', 'sun'],
  ['onHero', 'hero'],
  ['onHero', 'hero', 'veil'],
];

it.each(THEMES)(
  'text in %s keeps 4.5:1 on every ground, the backgrounds’ ink too',
  theme => {
    const faint = PAIRS.filter(roles => {
      const [ink, ...grounds] = roles.map(role => PALETTES[theme][role]);
      const ratio = (luminance(ink) + 0.05) / (luminance(...grounds) + 0.05);
      return !(Math.max(ratio, 1 / ratio) >= 4.5);
    });
    expect(faint).toEqual([]);
  },
);
