import { isDateKey } from '../../libs/common/time/dates';
import { excessOfEdit } from '../../libs/core/rules/textLimit';
import { readWholeNumber } from '../../libs/core/rules/wholeNumber';

describe('a whole number', () => {
  const read = text => readWholeNumber(text, { min: 1, max: 3000 });

  it.each([
    '1000',
    ' 1000 ',
    '+1000',
    '01000',
    '1,000',
    '1.000',
    '1 000',
    '1\u202F000',
    '١٠٠٠',
    '۱۰۰۰',
    '١٬٠٠٠',
    '\u200F1000',
  ])('is read from %j', text => {
    expect(read(text)).toEqual({ value: 1000 });
  });

  it.each([
    ['', { value: null }],
    ['1.5', { fault: 'notWhole' }],
    ['1e3', { fault: 'notWhole' }],
    ['ten', { fault: 'notWhole' }],
    ['-3', { fault: 'outOfRange' }],
    ['3001', { fault: 'outOfRange' }],
  ])('from %j is %j', (text, reading) => {
    expect(read(text)).toEqual(reading);
  });
});

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2100-02-29', false],
  ['2027-04-31', false],
  ['2027-12-31', true],
  ['1899-12-31', false],
  ['2151-01-01', false],
  ['2027-01-011', false],
])('%s is a date: %s', (text, valid) => {
  expect(isDateKey(text)).toBe(valid);
});

describe('a text’s limit', () => {
  it.each(['a', 'بِّ', '👨‍👩‍👧', '🇵🇰'])('counts %s as one character', character => {
    expect(excessOfEdit('', character.repeat(200), 200)).toBe(0);
    expect(excessOfEdit('', character.repeat(203), 200)).toBe(3);
  });

  it('lets a text that is already too long be shortened', () => {
    expect(excessOfEdit('a'.repeat(300), 'a'.repeat(299), 200)).toBe(0);
  });
});
