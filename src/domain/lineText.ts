import { singleSpaced, withLatinDigits, withPlainFractions } from './numerals';
import { COUNTED, pattern, PREPARED, SIZE } from './recipeWords';
import { unitNamed } from './unitWords';

// Dashes, bullets, tick boxes, arrows and emoji, then a list's own numbering.
const BULLET = /^(?:\(x? ?\)|o |[-+>#·\s\u2022-\u2BFF\uD800-\uF8FF\uFE0F])*(?:\d{1,2}[.)] )?/;
const LABEL = /^(?:(?:for|to) [a-z ]+|optional): (?=\S)/i;
const PINCHES = /^(?:a |(\d) )?(?:(?:big|large|good|generous|small|tiny) )?pinch/i;

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

const DESCRIBING = pattern`^(?:extra|additional|further|${SIZE}|${PREPARED})$`;
const COUNTABLE = pattern`^${COUNTED}`;

function withFigureForWord(line: string) {
  const [first = '', ...others] = line.toLowerCase().split(' ');
  const noun = others.find((word) => !DESCRIBING.test(word)) ?? '';
  // "A cup" and "an extra yolk" are one, and "a little milk" is not.
  const isOne = /^an?$/.test(first) && (COUNTABLE.test(noun) || unitNamed(noun) !== null);
  const figure = isOne || /^an? \d/i.test(line) ? 1 : NUMBER_WORDS.indexOf(first) + 1;
  return figure > 0 && noun !== 'spice' ? figure + line.slice(first.length) : line;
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
  const line = singleSpaced(plain).replace(/^\*/, '').replace(BULLET, '').replace(LABEL, '');
  // As a figure, the second quantity in "2 eggs plus a yolk" cannot go unnoticed.
  return line
    .split(/( (?:plus|and|minus|less|\+) )/i)
    .map(withFigureForWord)
    .join('');
}
