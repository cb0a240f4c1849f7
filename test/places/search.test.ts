import fc from 'fast-check';
import { bundledPlaces } from '../../src/services/bundledPlaces';

const places = bundledPlaces();

const found = async (query: string, home?: string) =>
  (await places.search(query, home)).map(
    town => `${town.name} ${town.country}`,
  );

const cases = (table: Record<string, string[]>) =>
  Object.entries(table).flatMap(([place, queries]) =>
    queries.map(query => [query, place]),
  );

describe('the first result', () => {
  test.each(
    cases({
      'Makkah SA': [
        'Makkah',
        'Mecca',
        'La Mecque',
        'مكة',
        'مَكَّة',
        'مکہ',
        '\u200Fمكه المكرمه',
      ],
      'Madinah SA': ['Medina', 'Médine', 'المدينة', 'مدينة المنورة', 'مدینہ'],
      'London GB': ['London', ' LONDON. ', 'Londres', 'لندن', 'Lond'],
      'Cairo EG': ['Kairo', 'Le Caire', 'القاهرة', 'قاهره', 'Al-Qahira'],
      'Riyadh SA': [
        'Ar Riyad',
        'رياض',
        'مدينة الرياض',
        'الرياض، السعودية',
        'السعودية الرياض',
      ],
      'Lahore PK': ['لاہور', 'لاهور', 'لاہور پاکستان'],
      'Mirpur PK': ['Mirpur', 'Mirpur AJK', 'میرپور', 'میر پور'],
      'Lucknow IN': ['لکھنؤ', 'لکھنو'],
      'Köln DE': ['Köln', 'Ko\u0308ln', 'Koeln', 'Koln', 'Cologne', 'Köln NRW'],
      'Gießen DE': ['Gießen', 'GIESSEN'],
      'Frankfurt am Main DE': [
        'Frankfurt',
        'Frankfurt/Main',
        'Frankfurt, Hessen',
      ],
      'Istanbul TR': ['İSTANBUL', 'ıstanbul', 'اسطنبول', 'Istanbul Türkei'],
      'Saint-Denis FR': ['St Denis France', 'st. denis, fr', 'saintdenis FR'],
      'St. Louis US': ['Saint Louis', 'St Louis MO'],
      'Sanaa YE': ["Sana'a", 'Sana’a', 'صنعاء'],
      'Bo SL': ['Bo'],
      'Birmingham GB': [
        'Birmingham UK',
        'Birmingham U.K.',
        'Birmingham Royaume-Uni',
        'Birmingham, England',
        'UK Birmingham',
        'Birmingam UK',
      ],
      'Birmingham US': [
        'Birmingham, Alabama',
        'Birmingham Alab',
        'Birmingham,AL',
        'Birmingham, Jefferson County, USA',
      ],
      'Dearborn US': ['Dearborn MI', 'Dearborn, MI, United States of America'],
      'London CA': ['London ON', 'London Kanada'],
      'Bradford GB': ['Bradford, West Yorkshire'],
      'Doha QA': ['Qatar'],
    }),
  )('for %s is %s', async (query, place) => {
    expect((await found(query))[0]).toBe(place);
  });

  test.each([
    ['Birmingham', 'US', 'US'],
    ['Hyderabad', 'PK', 'PK'],
    ['Hyderabad', 'GB', 'IN'],
    ['طرابلس', 'LB', 'LB'],
    ['St Denis', 'fr', 'FR'],
    ['London', 'CA', 'CA'],
    ['London', 'US', 'GB'],
    ['Mecca', 'US', 'SA'],
    ['Birmingham UK', 'US', 'GB'],
  ])('for %s on a phone from %s is in %s', async (query, home, country) => {
    expect((await places.search(query, home))[0].country).toBe(country);
  });

  test('is not a village that the data credits with a city’s population', async () => {
    expect((await places.search('Gorakhpur'))[0].region).toBe('Uttar Pradesh');
  });
});

test.each([
  ['St Denis', undefined, 'Saint-Denis FR'],
  ['Manchester', 'US', 'Manchester GB'],
  ['Oxford', 'US', 'Oxford GB'],
])(
  '%s on a phone from %s has %s in the top three',
  async (query, home, place) => {
    expect((await found(query, home)).slice(0, 3)).toContain(place);
  },
);

test.each([
  ['London', 'London GB', 'x'],
  ['Karachi', 'Karachi PK', 'x'],
  ['Cologne', 'Köln DE', 'x'],
  ['Kuala Lumpur', 'Kuala Lumpur MY', 'x'],
  ['الإسكندرية', 'Alexandria EG', 'ظ'],
])('%s is found with a slip at any letter', async (name, place, stray) => {
  for (let i = 0; i < name.length; i++) {
    const [before, after] = [name.slice(0, i), name.slice(i + 1)];
    for (const typed of [
      before + after,
      before + stray + after,
      before + stray + name[i] + after,
      before + after.slice(0, 1) + name[i] + after.slice(1),
    ]) {
      expect([typed, ...(await found(typed)).slice(0, 3)]).toContain(place);
    }
  }
});

test('a town comes with its names, position, zone and height', async () => {
  expect((await places.search('Lahore'))[0]).toEqual({
    id: expect.any(String),
    name: 'Lahore',
    arabicName: 'لاهور',
    urduName: 'لاہور',
    region: 'Punjab',
    country: 'PK',
    lat: expect.closeTo(31.558, 3),
    lon: expect.closeTo(74.3507, 3),
    tz: 'Asia/Karachi',
    groundM: 216,
  });
});

test.each([
  '',
  '  ',
  '?!',
  '🕌',
  'Москва',
  'qzxqzxqzx',
  'London '.repeat(100_000),
])('a query that names nothing finds nothing (%#)', async query => {
  expect(await places.search(query)).toEqual([]);
});

test('any text gives at most ten different places', async () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'sanlo 1,الم'), maxLength: 8 }),
    fc.stringMatching(/^[a-z]{90,200}$/),
  );
  await fc.assert(
    fc.asyncProperty(text, async query => {
      const ids = (await places.search(query, 'US')).map(town => town.id);
      expect(ids.length).toBeLessThanOrEqual(10);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 1, numRuns: 600 },
  );
});
