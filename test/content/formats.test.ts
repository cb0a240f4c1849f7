import { addHijriMonths } from '../../libs/core/rules/hijri';
import { scriptOf } from '../../libs/localization/direction';
import { localeOf } from '../../libs/localization/locale';

// As on Hermes.
beforeAll(() => delete Intl.PluralRules);

async function formatIn(language, uses24HourClock = true, country = '') {
  const { loadWording } = await import('../../libs/localization/wording');
  return (await loadWording(localeOf(language, uses24HourClock, country)))
    .format;
}

it('Arabic has four forms for 1, 2, 5 and 20 minutes', async () => {
  const { duration } = await formatIn('ar');
  expect([1, 2, 5, 20].map(duration)).toEqual([
    expect.stringMatching(/^دقيقة/),
    'دقيقتين',
    '٥ دقائق',
    '٢٠ دقيقة',
  ]);
});

it.each([
  ['en', 421, '7 hours and 1 minute'],
  ['en', 60, '1 hour'],
  ['de', 122, '2 Stunden und 2 Minuten'],
])('a duration in %s of %i minutes', async (language, minutes, text) => {
  expect((await formatIn(language)).duration(minutes).replace(/\s/g, ' ')).toBe(
    text,
  );
});

it.each([
  ['en', true, '', 5, '00:05'],
  ['en', false, '', 5, '12:05\u00A0AM'],
  ['en', false, '', 725, '12:05\u00A0PM'],
  ['ar', false, 'SA', 1025, '٥:٠٥\u00A0م'],
  ['ar', true, 'MA', 1025, '17:05'],
])(
  'a clock in %s (24 hours: %s, %s) at minute %i',
  async (language, uses24HourClock, country, minute, text) => {
    expect(
      (await formatIn(language, uses24HourClock, country)).clockAtMinute(
        minute,
      ),
    ).toBe(text);
  },
);

it.each([
  ['en', '1 March 2027'],
  ['fr', '1er mars 2027'],
  ['de', '1. März 2027'],
  ['ar', '١ مارس ٢٠٢٧'],
])('a date in %s', async (language, text) => {
  expect(
    (await formatIn(language)).date('2027-03-01').replace(/\s/g, ' '),
  ).toBe(text);
});

it('no dot stands beside Arabic digits, where it would read as a zero', async () => {
  const { line, distance } = await formatIn('ar');
  expect(line('Phuket', distance(6442))).not.toContain('·');
});

it('Hijri months share a year where they can', async () => {
  const { hijriMonths } = await formatIn('en');
  const from = month =>
    [0, 1].map(step => addHijriMonths({ year: 1448, month }, step));
  expect([8, 12].map(from).map(hijriMonths)).toEqual([
    'Sha’ban – Ramadan 1448',
    'Dhu al-Hijjah 1448 – Muharram 1449',
  ]);
});

it.each([
  ['Patience today', 'ur', 'latin'],
  ['الحمد لله على الصحة', 'ur', 'naskh'],
  ['آج کا دن اچھا تھا', 'en', 'nastaliq'],
  ['I said الحمد لله', 'en', 'latin'],
])('“%s” in the %s app is drawn as %s', (text, language, script) => {
  expect(scriptOf(text, language)).toBe(script);
});
