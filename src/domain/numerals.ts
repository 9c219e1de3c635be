export type DecimalMark = '.' | ',';

// The zero of each script that a locale writes prices in; its other digits follow it.
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0,
  0xf20, 0x1040, 0x17e0, 0x1c50, 0xabf0, 0xff10, 0x11136, 0x1e950,
];

function latinDigit(character: string) {
  const code = character.codePointAt(0) ?? 0;
  const zero = ZEROS.find((first) => code >= first && code < first + 10);
  return zero === undefined ? character : String(code - zero);
}

/** Drops the direction marks and joiners that come along with copied text. */
export const withoutInvisibles = (text: string) =>
  text.replace(/[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '');

export const withLatinDigits = (text: string, mark: DecimalMark) =>
  withoutInvisibles(text)
    .replace(/[\u0660-\uFFFF]+/g, (run) => Array.from(run, latinDigit).join(''))
    .replace(/\u066B/g, mark)
    .replace(/\u066C/g, ' ')
    .replace(/[\u060C\u2E41]/g, ',');

/** Writes 1½ and 1¹⁄₂ as "1 1/2 ", with spaces that keep other digits out of the fraction. */
export const withPlainFractions = (text: string) =>
  text
    .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]{1,2}[⁄/][₀-₉]{1,2}/g, (glyph) => ` ${glyph.normalize('NFKD')} `)
    .replace(/[⁄∕]/g, '/');

export const singleSpaced = (text: string) => text.replace(/\s+/g, ' ').trim();
