import { singleSpaced, withLatinDigits, withPlainFractions } from './numerals';
import { unitNamed } from './unitWords';

// Dashes, bullets, tick boxes, arrows and emoji, then a list's own numbering.
const BULLET = /^(?:\(x? ?\)|o |[-+>#·\s\u2022-\u2BFF\uD800-\uF8FF\uFE0F])*(?:\d{1,2}[.)] )?/;
const LABEL = /^(?:(?:for|to) [a-z ]+|optional): (?=\S)/i;
const PINCHES = /^(?:a |(\d) )?(?:(?:big|large|good|generous|small|tiny) )?pinch/i;

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

function withFigureForWord(line: string) {
  const [first = '', second = ''] = line.toLowerCase().split(' ');
  const isOne = /^an?$/.test(first) && (/^\d/.test(second) || unitNamed(second) !== null);
  const figure = isOne ? 1 : NUMBER_WORDS.indexOf(first) + 1;
  return figure > 0 && second !== 'spice' ? figure + line.slice(first.length) : line;
}

/** Writes "two", "half a", "a cup" and "pinch" at the start of a line with a figure. */
export const withFigures = (line: string) =>
  withFigureForWord(line.replace(/^a (?=\d+\/\d)/i, ''))
    .replace(/^(?:a )?half(?: of)?(?: an?)? (?!and |& |fat )/i, '1/2 ')
    .replace(/^(?:a )?quarter(?: of)?(?: an?)? /i, '1/4 ')
    .replace(/^(\d+) and a half /i, '$1 1/2 ')
    .replace(/^(\d\/\d)(?: of)? an? /i, '$1 ')
    .replace(PINCHES, (_, count = '1') => `${count} pinch`);

/** A pasted line without its bullet or markup, and with one way to write each sign. */
export function plainLine(text: string): string {
  const plain = withPlainFractions(withLatinDigits(text, '.'))
    .replace(/\*\*|[_®™]/g, '')
    .replace(/[‐-―−]/g, '-')
    .replace(/[[{]/g, '(')
    .replace(/[\]}]/g, ')')
    .replace(/×/g, 'x');
  return singleSpaced(plain).replace(/^\*/, '').replace(BULLET, '').replace(LABEL, '');
}
