import { LANGUAGES } from '../../libs/common/constants/appearance';
import { datesFrom } from '../../libs/common/time/dates';
import { kinOf } from '../../libs/content/names/kinship';
import { loadNames } from '../../libs/content/names/names';
import { nameIndexOn } from '../../libs/core/rules/names/nameOfDay';
import { buildNameSearch } from '../../libs/core/rules/names/nameSearch';
import { studyOrder } from '../../libs/core/rules/names/studyOrder';
import { scriptOf } from '../../libs/localization/direction';
import { missingGlyphs } from './glyphs';

const NEEDS_A_NOTE = [28, 29, 65, 77];

const textsIn = names =>
  names
    .flatMap(({ meaning, explanation, line, note }) => [
      meaning,
      explanation,
      line,
      note,
    ])
    .filter(text => text !== undefined);
const numbersWithNote = names =>
  names.filter(({ note }) => note).map(({ number }) => number);

describe.each(LANGUAGES)('the Names in %s', language => {
  it('are 99 in order, each with a meaning, two to four sentences and a line', async () => {
    const names = await loadNames(language);
    expect(names.map(({ number }) => number)).toEqual(studyOrder(null));
    const lacking = names.filter(({ meaning, explanation, line }) => {
      const sentences = explanation.match(/[.?!۔؟][\u00A0»”“]*(\s|$)/g).length;
      return !meaning || !line || sentences < 2 || sentences > 4;
    });
    expect(lacking).toEqual([]);
  });

  it('note the same close calls as the English', async () => {
    const noted = numbersWithNote(await loadNames(language));
    expect(noted).toEqual(numbersWithNote(await loadNames('en')));
    expect(noted).toEqual(expect.arrayContaining(NEEDS_A_NOTE));
  });

  it('are each found first by their own meaning', async () => {
    const names = await loadNames(language);
    const search = buildNameSearch(names);
    expect(
      names
        .filter(name => search(name.meaning)[0] !== name)
        .map(({ meaning }) => meaning),
    ).toEqual([]);
  });
});

it('no text is repeated, within a language or between two', async () => {
  const texts = textsIn((await Promise.all(LANGUAGES.map(loadNames))).flat());
  expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual(
    [],
  );
});

it.each([
  ['ar', 'naskh'],
  ['ur', 'nastaliq'],
])('the texts in %s are all drawn in %s', async (language, face) => {
  const texts = textsIn(await loadNames(language));
  expect(texts.filter(text => scriptOf(text, language) !== face)).toEqual([]);
  expect(missingGlyphs(face, texts)).toEqual([]);
});

describe('search', () => {
  it.each([
    ...[
      'rahim',
      'Raheem',
      'ar-rahim',
      'Al Rahīm',
      'alrahim',
      'ya raheem',
      'رحيم',
      'رحیم',
      'الرَّحِيمُ',
      '2',
      '٢',
      '۲',
      ' 02 ',
    ].map(query => [query, 2]),
    ['Rehman', 1],
    ['الرحمان', 1],
    ['mercy', 1],
    ['Gafoor', 34],
    ['Malik ul Mulk', 84],
    ['zul jalal', 85],
    ['Dhul Jalali wal Ikram', 85],
    ['Quddoos', 4],
    ['Dschabbar', 9],
    ['Ghafour', 34],
    ['noor', 93],
  ])('puts the Name for “%s” first', async (query, number) => {
    expect(buildNameSearch(await loadNames('en'))(query)[0].number).toBe(
      number,
    );
  });

  it('finds by meaning and by root, and nothing for nonsense', async () => {
    const search = buildNameSearch(await loadNames('en'));
    const numbers = query => search(query).map(({ number }) => number);
    expect(numbers('merciful')).toEqual(expect.arrayContaining([1, 2]));
    expect(numbers('غ ف ر')).toEqual([14, 34]);
    expect([numbers('100'), numbers('xyzzy')]).toEqual([[], []]);
  });
});

it('99 days show all 99 Names', () => {
  expect(new Set(datesFrom('2027-12-01', 99).map(nameIndexOn)).size).toBe(99);
});

it('a shuffle has every Name once, in the same order for the same seed', () => {
  const order = studyOrder(1799280000000);
  expect([...order].sort((a, b) => a - b)).toEqual(studyOrder(null));
  expect(order).toEqual(studyOrder(1799280000000));
  expect(order).not.toEqual(studyOrder(1799280000001));
});

it('a Name’s kin are its partner, its root and its verse', async () => {
  const names = await loadNames('en');
  const kin = (number, tie) =>
    kinOf(names, names[number - 1])[tie].map(name => name.number);
  expect([kin(91, 'partner'), kin(1, 'sameRoot'), kin(1, 'partner')]).toEqual([
    [92],
    [2],
    [],
  ]);
  expect(kin(4, 'sameVerse')).toEqual([3]);
});
