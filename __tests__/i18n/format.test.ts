import { roundingShows } from '@/domain/rounding';
import { createFormat } from '@/i18n/format';
import { factor } from '@/schemas/rules';

const boughtBy = (unit) => ({ packMeasure: { unit, system: 'us' } });
const formatIn = (tag = 'en-US', currency = '$') => createFormat({ tag, currency });

test.each([
  [300 * (0.65 / 1000), '$0.20'],
  [1.005, '$1.01'],
  [-1.005, '−$1.01'],
  [1_000_000 - 999_998.995, '$1.01'],
  [1.0049, '$1.00'],
  [-0.004, '$0.00'],
  [600 * (0.79 / 1000), '$0.47'],
  [3 * (4.2 / 12), '$1.05'],
  [12_345_678.905, '$12,345,678.91'],
  [null, '—'],
])('%d shows as %s', (amount, text) => expect(formatIn().money(amount)).toBe(text));

test.each([
  [2 / 1000, '$0.002 per g', '$2.00 per kg'],
  [0.79 / 1000, '$0.00079 per g', '$0.79 per kg'],
  [11 / 25000, '$0.00044 per g', '$0.44 per kg'],
  [0, '$0.00 per g', '$0.00 per kg'],
])('a unit cost of %d shows as %s beside %s', (cost, perGram, perKilo) => {
  expect(formatIn().unitCosts(cost, boughtBy('g'))).toEqual([perGram, perKilo]);
});

test('figures follow the locale and the currency setting', () => {
  expect(formatIn('de-DE', '€').money(-1234.5)).toBe('−1.234,50\u00A0€');
  expect(formatIn('en-ZA', 'R').percent(28.33)).toMatch(/^28[.,]3%$/);
  expect(formatIn('en-GB', 'CHF').money(5)).toBe('CHF\u00A05.00');
});

test.each([
  [true, /^00:30$/],
  [false, /^12:30\sAM$/],
])('half past midnight, with the 24-hour clock set to %s', (uses24Hours, text) => {
  expect(
    createFormat({ tag: 'en-US', currency: '$', uses24Hours }).time(new Date(2027, 2, 14, 0, 30)),
  ).toMatch(text);
});

test('small quantities keep their digits', () => {
  expect(formatIn().qty(0.5 * 0.05, boughtBy('g'))).toBe('0.025 g');
  expect(formatIn().qty(0.0002, boughtBy('g'))).toBe('0.0002 g');
  expect(formatIn().stock(-0.0002, boughtBy('g'))).toBe('0 g');
  expect(formatIn().factor(1.3225)).toBe('×1.3225');
});

test('rounding is noted only where the lines do not add up to the total', () => {
  expect(roundingShows([0.004, 0.004, 0.004])).toBe(true);
  expect(roundingShows([0.1, 0.2])).toBe(false);
});

test.each([
  ['en-AU', '$', '$12.50'],
  ['es-MX', '$', '$12.50'],
  ['de-CH', 'CHF', 'CHF\u00A012.50'],
  ['de-DE', '€', '12,50\u00A0€'],
])('in %s, 12.5 with %s shows as %s', (tag, currency, text) => {
  expect(formatIn(tag, currency).money(12.5)).toBe(text);
});

test('a message writes its numbers as the phone does', () => {
  formatIn('de-DE');
  expect(factor.safeParse(51).error.issues[0].message).toMatch('from 0,05 to 50');
});

test.each([
  [546.875, 'kg', '547 g'],
  [12.46, 'g', '12.5 g'],
  [4.32, 'dozen', '4.32 pcs'],
  [-1500, 'lb', '−3 lb 4.9 oz'],
])('%d of an item bought in %s shows as %s', (qty, unit, text) => {
  expect(formatIn().stock(qty, boughtBy(unit))).toBe(text);
});

test('flour bought by the pound is priced per oz and per lb', () => {
  expect(formatIn().unitCosts(4 / 453.59237, boughtBy('lb'))).toEqual([
    '$0.25 per oz',
    '$4.00 per lb',
  ]);
});
