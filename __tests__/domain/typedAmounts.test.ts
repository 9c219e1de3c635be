import fc from 'fast-check';
import {
  isFraction,
  readAmount,
  readHours,
  splitUnit,
  withFraction,
  writeFraction,
} from '@/domain/typedAmounts';
import { readNumber, withoutCurrency } from '@/domain/typedNumbers';
import { UNITS } from '@/domain/units';

const number = (value) => ({ kind: 'number', value });

describe('a unit typed after the number', () => {
  test.each([
    ['8g', '8', 'g'],
    ['5 lb', '5', 'lb'],
    [' 5 LBS. ', '5', 'lb'],
    ['1 dozen', '1', 'dozen'],
    ['10"', '10', 'in'],
    ['10″', '10', 'in'],
    ['10”', '10', 'in'],
    ['10 in', '10', 'in'],
    ['22,5cm', '22,5', 'cm'],
    ['2 1/4 cups', '2 1/4', 'cup'],
    ['1½ sticks', '1½', 'stick'],
    ['1 T', '1', 'tbsp'],
    ['1 t', '1', 'tsp'],
    ['2 fl. oz.', '2', 'floz'],
    ['1’000 g', '1’000', 'g'],
  ])('"%s" is %s in %s', (text, number, unit) => expect(splitUnit(text)).toEqual({ number, unit }));

  test.each(['', ' 2,5 ', '1e3', '2 bags', 'kg', '1 lb 2 oz', '2 constructor'])(
    '"%s" comes back whole',
    (text) => expect(splitUnit(text)).toEqual({ number: text, unit: null }),
  );

  test.each(UNITS)('%s is known by its own name', (unit) =>
    expect(splitUnit(`2 ${unit}`).unit).toBe(unit),
  );
});

describe('a fraction', () => {
  test.each([
    ['3/4', 0.75],
    ['2 1/4', 2.25],
    ['2-1/4', 2.25],
    ['½', 0.5],
    ['1½', 1.5],
    ['1 ½', 1.5],
    ['1¹⁄₂', 1.5],
    ['1⁄3', 1 / 3],
    ['3/2', 1.5],
    ['11/16', 0.6875],
    ['10/4', 2.5],
    ['-1½', -1.5],
    ['−½', -0.5],
    ['١/٢', 0.5],
  ])('"%s" is %d', (text, value) => {
    expect(readAmount(text, '.')).toEqual(number(value));
    expect(isFraction(text)).toBe(true);
  });

  test('a space before three digits groups thousands', () => {
    expect(readAmount('1 000', '.')).toEqual(number(1000));
    expect(isFraction('1 000')).toBe(false);
  });

  test.each([
    ['11/2', 5.5, 1.5],
    ['23/4', 5.75, 2.75],
    ['1,250', 1250, 1.25],
  ])('"%s" is %d or %d', (text, whole, fraction) =>
    expect(readAmount(text, '.')).toEqual({ kind: 'ambiguous', whole, fraction }),
  );

  test.each(['1/0', '0/0', '1/', '/2', '1/2/3', '1 3/2', '1.5/2', '2.5½', '½½', '½2', '2-3'])(
    '"%s" is no amount',
    (text) => expect(readAmount(text, '.').kind).toBe('invalid'),
  );

  test.each([
    [2.75, '2¾'],
    [1 / 3, '⅓'],
    [4.125, '4⅛'],
    [5 / 16, '5/16'],
    [21 / 16, '1 5/16'],
    [-0.5, '-½'],
    [3, '3'],
    [0, '0'],
    [0.333, '0,333'],
    [4.32, '4,32'],
  ])('%d is written "%s"', (value, text) => expect(writeFraction(value, ',')).toBe(text));

  test('typed, written and read again, it has not moved', () => {
    fc.assert(
      fc.property(
        fc.nat(9999),
        fc.nat(200),
        fc.integer({ min: 2, max: 70 }),
        (whole, top, bottom) => {
          const { value } = readAmount(`${whole} ${top % bottom}/${bottom}`, ',');
          expect(readAmount(writeFraction(value, ','), ',')).toEqual(number(value));
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });

  test.each([
    ['2', '2¾'],
    ['', '¾'],
    ['2½', '2¾'],
    ['2.5', '2¾'],
    ['2,', '2¾'],
    ['0,5', '¾'],
    ['1/2', '¾'],
    ['2 1/4', '2¾'],
    ['1 000', '1000¾'],
    ['-', '-¾'],
    ['2 cups', '2¾ cups'],
  ])('a tap on ¾ turns "%s" into "%s"', (text, after) =>
    expect(withFraction(text, '¾')).toBe(after),
  );
});

describe('hours', () => {
  test.each([
    ['2:45', 2.75],
    [':30', 0.5],
    ['2:', 2],
    ['2h45', 2.75],
    ['2 h 45 min', 2.75],
    ['1 Hour and 6 minutes', 1.1],
    ['45 min', 0.75],
    ['90m', 1.5],
    ['2.5', 2.5],
    ['2,5 h', 2.5],
    ['2½', 2.5],
    ['1 1/2 hrs', 1.5],
    ['2 hours', 2],
  ])('"%s" is %d', (text, value) => expect(readHours(text, '.')).toEqual(number(value)));

  test.each(['2:75', '2:5', ':', '1:30:00', '2h75', '2.5h30', 'h', 'min', '2 h min', '2 days'])(
    '"%s" is no time',
    (text) => expect(readHours(text, '.').kind).toBe('invalid'),
  );

  test('nothing typed is blank', () => expect(readHours(' ', '.').kind).toBe('blank'));

  test('ambiguous minutes are offered as hours', () =>
    expect(readHours('1,200 min', '.')).toEqual({ kind: 'ambiguous', whole: 20, fraction: 0.02 }));
});

describe('whatever is typed, each reader gives finite numbers or says that it cannot', () => {
  const piece = fc.constantFrom(...'0123456789.,/⁄:-− ½⅓$€"h٣', 'min', 'kg', 'e9', '000', '\u200F');

  function check(text) {
    const readings = [
      readNumber(withoutCurrency(text, 'KSh'), '.'),
      readAmount(splitUnit(text).number, ','),
      readAmount(withFraction(text, '½'), '.'),
      readHours(text, '.'),
    ];
    for (const { kind, ...figures } of readings) {
      expect(['blank', 'invalid', 'number', 'ambiguous']).toContain(kind);
      expect(Object.values(figures).every(Number.isFinite)).toBe(true);
    }
  }

  test('short texts', () => {
    const text = fc.oneof(fc.string({ unit: piece, maxLength: 7 }), fc.string({ unit: 'binary' }));
    fc.assert(fc.property(text, check), { seed: 1, numRuns: 2000 });
  });

  test('long runs of the same characters', () => {
    const text = fc.string({ unit: piece, maxLength: 3 }).map((run) => `1${run.repeat(5000)}`);
    fc.assert(fc.property(text, check), { seed: 1, numRuns: 60 });
  });
});
