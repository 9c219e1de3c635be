import { withLatinDigits, withoutInvisibles, type DecimalMark } from './numerals';

export type { DecimalMark };

export const MAX_TYPED = 1_000_000_000;

export type Reading =
  | { kind: 'blank' | 'invalid' }
  | { kind: 'number'; value: number }
  | { kind: 'ambiguous'; whole: number; fraction: number };

// Cents are left out on purpose: 50¢ is not 50.
const CURRENCY_SIGN = '[A-Z]{0,3}[$£¤¥฿֏\\u20A0-\\u20C0]';
const CURRENCY_WORD = 'zł|Kč|kr\\.?|Ft|lei|лв\\.?|руб\\.?|грн|Rs\\.?|Rp|RM|R|Fr\\.?|円|元';
const CURRENCY_CODE = 'USD|EUR|GBP|CHF|CAD|AUD|NZD|PLN|SEK|NOK|DKK|INR|BRL|ZAR|AED|PHP|NGN|MXN';
const CURRENCY = `(?:${CURRENCY_SIGN}|${CURRENCY_WORD}|${CURRENCY_CODE})`;
const CURRENCY_FIRST = new RegExp(`^${CURRENCY}(?![A-Za-z])`);
const CURRENCY_LAST = new RegExp(`${CURRENCY}$`);

/** Takes the symbol off a pasted price: the baker's own, or a common one. */
export function withoutCurrency(text: string, currency: string): string {
  const signed = withoutInvisibles(text).trim();
  const sign = /^[-−]/.test(signed) ? '-' : '';
  const price = signed.slice(sign.length);
  const symbol = withoutInvisibles(currency).trim();
  // A symbol that could be part of a number would take that part with it.
  const own = /\d|^[.,−-]+$/.test(symbol) ? '' : symbol;

  const longest = (common: RegExp, hasOwn: boolean) =>
    Math.max(common.exec(price)?.[0].length ?? 0, hasOwn ? own.length : 0);
  const before = longest(CURRENCY_FIRST, price.startsWith(own));
  const after = before > 0 ? 0 : longest(CURRENCY_LAST, price.endsWith(own));
  return sign + price.slice(before, price.length - after);
}

const UNGROUPED = /^(\d*)(?:([.,])(\d*))?$/;
// Thousands in threes, or in twos before the last three as in India.
const GROUPED =
  /^([1-9]\d{0,2}([ .,])(?:\d{3}\2)*\d{3}|[1-9]\d?,(?:\d{2},)+\d{3})(?:([.,])(\d*))?$/;

export function readNumber(text: string, mark: DecimalMark): Reading {
  const typed = withLatinDigits(text, mark)
    .replace(/[\s'’]/g, ' ')
    .trim();
  if (typed === '') return { kind: 'blank' };

  const sign = /^[-−–]/.test(typed) ? -1 : 1;
  const digits = typed.replace(/^[-−–+] ?/, '');
  const signed = (whole: string, fraction = '') =>
    sign * Math.min(Number(`0${whole.replace(/\D/g, '')}.${fraction}`), Number.MAX_VALUE) || 0;

  const plain = /\d/.test(digits) ? UNGROUPED.exec(digits) : null;
  const grouped = GROUPED.exec(digits);

  if (plain) {
    const [, whole = '', typedMark, fraction] = plain;
    const value = signed(whole, fraction);
    return grouped && typedMark !== mark
      ? { kind: 'ambiguous', whole: signed(digits), fraction: value }
      : { kind: 'number', value };
  }
  if (grouped) {
    const [, whole = '', , typedMark, fraction] = grouped;
    if (!typedMark || !whole.includes(typedMark)) {
      return { kind: 'number', value: signed(whole, fraction) };
    }
  }
  return { kind: 'invalid' };
}

/** The text that a field starts with: no grouping, no exponent and no lost digits. */
export function writeNumber(value: number | null, mark: DecimalMark): string {
  if (value === null) return '';
  const [, sign, first, rest = '', places] = /^(-?)(\d)(?:\.(\d+))?e-(\d+)$/.exec(`${value}`) ?? [];
  const text = places ? `${sign}0.${'0'.repeat(Number(places) - 1)}${first}${rest}` : `${value}`;
  return text.replace('.', mark);
}

/** As `writeNumber`, with the cents always there. */
export function writeMoney(value: number | null, mark: DecimalMark): string {
  if (value === null) return '';
  const [whole, decimals = ''] = writeNumber(value, mark).split(mark);
  return `${whole}${mark}${decimals.padEnd(2, '0')}`;
}

/** Whether a text such as "0," is only the start of a number, and too early to complain about. */
export const isBarelyStarted = (text: string) => /^[-0.,\s]*$/.test(text);
