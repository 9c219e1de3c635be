import fc from 'fast-check';
import { readNumber, withoutCurrency, writeMoney, writeNumber } from '@/domain/typedNumbers';

const number = (value) => ({ kind: 'number', value });

describe.each([
  ['.', ','],
  [',', '.'],
])('where the decimal mark is "%s"', (mark, other) => {
  test.each([
    ['2.5', 2.5],
    ['2,5', 2.5],
    [' 2,50 ', 2.5],
    [',5', 0.5],
    ['2,', 2],
    ['0,125', 0.125],
    ['0.125', 0.125],
    ['1 000', 1000],
    ['1\u00A0000', 1000],
    ['1\u202F000,5', 1000.5],
    ['1’000.50', 1000.5],
    ['1,234.50', 1234.5],
    ['1.234,50', 1234.5],
    ['1,250,000', 1250000],
    ['1,23,456.5', 123456.5],
    ['1234,567', 1234.567],
    ['−200', -200],
    ['-0', 0],
    ['١٢٫٥', 12.5],
    [`1${mark}250`, 1.25],
  ])('"%s" is %d', (text, value) => expect(readNumber(text, mark)).toEqual(number(value)));

  test('the other mark before three digits is ambiguous', () => {
    expect(readNumber(`1${other}250`, mark)).toEqual({
      kind: 'ambiguous',
      whole: 1250,
      fraction: 1.25,
    });
  });

  test.each([
    '1.2.3',
    '2,,3',
    '1/2',
    '1 1/2',
    '1e3',
    'abc',
    '2 5',
    '1,234,5',
    '1.234.567.8',
    '.',
    '--1',
    '2kg',
    'Infinity',
  ])('"%s" is no number', (text) => expect(readNumber(text, mark).kind).toBe('invalid'));

  test('a prefilled field reads back as the same number', () => {
    fc.assert(
      fc.property(fc.double({ min: 1e-30, max: 1e9, noNaN: true }), (value) => {
        expect(readNumber(writeNumber(value, mark), mark)).toEqual(number(value));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

test.each([
  '$2.50',
  '2,50 €',
  '£ 2.5',
  'R$ 2,50',
  '2,50 zł',
  'CHF 2.50',
  'Rs. 2.5',
  '2.5 KSh',
  'KSh2.5',
])('the pasted price "%s" is 2.5', (text) =>
  expect(readNumber(withoutCurrency(text, 'KSh'), '.')).toEqual(number(2.5)),
);

test.each([
  ['−KSh\u00A01,234.50', 'KSh', '.', -1234.5],
  ['−1\u202F234,50\u00A0€', '€', ',', -1234.5],
  ['CHF\u00A01’234.50', 'CHF', '.', 1234.5],
  ['₹12,34,567.50', '₹', '.', 1234567.5],
  ['S/.\u00A012.50', 'S/.', '.', 12.5],
  ['R$ 2,50', 'R', ',', 2.5],
  ['Rs.5', 'Rs', '.', 5],
  ['RSD 2,50', 'RSD', ',', 2.5],
  ['\u200F١٬٢٣٤٫٥٠\u00A0د.إ\u200F', 'د.إ', '.', 1234.5],
  ['\u200E−۱٬۲۳۴٫۵۰\u00A0﷼', '﷼', '.', -1234.5],
  ['১২,৩৪,৫৬৭.৫০\u00A0৳', '৳', '.', 1234567.5],
  ['रू१,२३४.५०', 'रू', '.', 1234.5],
  ['၁,၂၃၄.၅၀\u00A0K', 'K', '.', 1234.5],
  ['𑄷𑄸.𑄻𑄶\u00A0৳', '৳', '.', 12.5],
  ['15', '5', '.', 15],
  ['.5', '.', '.', 0.5],
])('the shown price "%s" reads back where the currency is "%s"', (text, currency, mark, value) =>
  expect(readNumber(withoutCurrency(text, currency), mark)).toEqual(number(value)),
);

test.each([
  [7.5, '.', '7.50'],
  [7, ',', '7,00'],
  [0, '.', '0.00'],
  [0.125, ',', '0,125'],
  [1250, '.', '1250.00'],
  [1e-7, '.', '0.0000001'],
  [null, '.', ''],
])('a price of %s with the mark "%s" reopens as "%s"', (value, mark, text) =>
  expect(writeMoney(value, mark)).toBe(text),
);

test.each(['50¢', '2k', '$$2'])('"%s" is not taken for a price', (text) => {
  expect(readNumber(withoutCurrency(text, '$'), '.').kind).toBe('invalid');
});
