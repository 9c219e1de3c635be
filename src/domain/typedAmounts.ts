import { singleSpaced, withLatinDigits, withoutInvisibles, withPlainFractions } from './numerals';
import { readNumber, writeNumber, type DecimalMark, type Reading } from './typedNumbers';
import type { LengthUnit, Unit } from './units';
import { unitNamed } from './unitWords';

export type { Reading };

const INVALID: Reading = { kind: 'invalid' };

/** Takes a unit off the end of a field's text. Text with no known unit comes back whole. */
export function splitUnit(text: string): { number: string; unit: Unit | LengthUnit | null } {
  const start = text.search(/[a-z"″”“]|''|’’/i);
  const number = text.slice(0, Math.max(start, 0)).trim();
  const unit = number ? unitNamed(withoutInvisibles(text.slice(start))) : null;
  return { number: unit ? number : text, unit };
}

const FRACTION = /^(?:([-−–+]) ?)?(?:(\d{1,10})(?: ?- ?| ))?(\d{1,4}) ?\/ ?(\d{1,4})$/;

const fractionIn = (text: string) =>
  FRACTION.exec(singleSpaced(withPlainFractions(withLatinDigits(text, '.'))));

/** A number, or a fraction such as 3/4, 2 1/4 or 1½. */
export function readAmount(text: string, mark: DecimalMark): Reading {
  const parts = fractionIn(text);
  if (!parts) return readNumber(text, mark);

  const [, sign = '+', whole, above, below] = parts;
  const [top, bottom] = [Number(above), Number(below)];
  if (bottom === 0 || (whole && top >= bottom)) return INVALID;

  // One division, so that every way of writing a fraction gives the same float.
  const mixed = (units: number, rest: number) =>
    ((sign === '+' ? 1 : -1) * (units * bottom + rest)) / bottom || 0;
  const value = mixed(Number(whole ?? 0), top);

  // 11/2 is more often 1 1/2 that has lost its space than five and a half.
  const last = top % 10;
  return top > Math.max(10, bottom) && last > 0 && last < bottom
    ? { kind: 'ambiguous', whole: value, fraction: mixed((top - last) / 10, last) }
    : { kind: 'number', value };
}

export const isFraction = (text: string) => fractionIn(splitUnit(text).number) !== null;

const GLYPHS = new Map([...'½⅓⅔¼¾⅛⅜⅝⅞'].map((glyph) => [withPlainFractions(glyph).trim(), glyph]));
const DENOMINATORS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 16, 32, 64];

/** 2¾ or 5/16 where the value is exactly such a fraction, and otherwise a decimal. */
export function writeFraction(value: number, mark: DecimalMark): string {
  const size = Math.abs(value);
  const bottom = DENOMINATORS.find((parts) => Math.round(size * parts) / parts === size);
  if (!bottom || Number.isInteger(value)) return writeNumber(value, mark);

  const rest = `${Math.round(size * bottom) % bottom}/${bottom}`;
  const figure = `${Math.floor(size) || ''}${GLYPHS.get(rest) ?? ` ${rest}`}`.trim();
  return value < 0 ? `-${figure}` : figure;
}

/** What a field holds after a tap on a fraction: its whole part, sign and unit stay. */
export function withFraction(text: string, glyph: string): string {
  const typed = text.trim();
  const { number } = splitUnit(typed);
  const reading = readAmount(number, '.');
  let value = 0;
  if (reading.kind === 'number') value = reading.value;
  if (reading.kind === 'ambiguous') value = reading.fraction;

  const sign = /^[-−–]/.test(typed) ? '-' : '';
  return `${sign}${Math.floor(Math.abs(value)) || ''}${glyph}${typed.slice(number.length)}`;
}

const HOURS = '(?:hours?|hrs?|h)\\.?';
const MINUTES = '(?:minutes?|mins?|m)\\.?';
const ON_A_CLOCK = /^(?=.*\d)(\d{0,9}):([0-5]\d)?$/;
const HOURS_AND_MINUTES = new RegExp(
  `^(\\d{1,9}) ?${HOURS},? ?(?:and )?([0-5]?\\d)(?: ?${MINUTES})?$`,
);
const IN_HOURS = new RegExp(`${HOURS}$`);
const IN_MINUTES = new RegExp(`${MINUTES}$`);

/** In hours, from 2.5, 2½, 2:45, 2h45 or 45 min. */
export function readHours(text: string, mark: DecimalMark): Reading {
  const typed = singleSpaced(withLatinDigits(text, mark)).toLowerCase();
  if (typed === '') return { kind: 'blank' };

  const both = ON_A_CLOCK.exec(typed) ?? HOURS_AND_MINUTES.exec(typed);
  if (both) return { kind: 'number', value: (Number(both[1]) * 60 + Number(both[2] ?? 0)) / 60 };

  const [word, perHour] = IN_MINUTES.test(typed) ? [IN_MINUTES, 60] : [IN_HOURS, 1];
  const reading = readAmount(typed.replace(word, ''), mark);
  if (reading.kind === 'number') return { ...reading, value: reading.value / perHour };
  if (reading.kind !== 'ambiguous') return INVALID;
  return { ...reading, whole: reading.whole / perHour, fraction: reading.fraction / perHour };
}
