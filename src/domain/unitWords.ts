import { LENGTH_UNITS, type LengthUnit, type Unit } from './units';

// Each in lower case, without its dots and spaces; an added s is understood.
const SPELLINGS: Record<Unit | LengthUnit, string[]> = {
  g: ['g', 'gr', 'gm', 'grm', 'gram', 'gramme'],
  kg: ['kg', 'kilo', 'kilogram', 'kilogramme'],
  oz: ['oz', 'ounce'],
  lb: ['lb', 'pound'],
  stick: ['stick'],
  ml: ['ml', 'millilitre', 'milliliter'],
  l: ['l', 'lt', 'ltr', 'litre', 'liter'],
  cup: ['c', 'cup', 'cupful'],
  tbsp: ['tbsp', 'tb', 'tbl', 'tblsp', 'tbspn', 'tblspn', 'tablespoon', 'tablespoonful'],
  tsp: ['t', 'tsp', 'tspn', 'teasp', 'teaspoon', 'teaspoonful'],
  pinch: ['pinch', 'pinches'],
  floz: ['floz', 'flounce', 'fluidoz', 'fluidounce'],
  pint: ['pt', 'pint'],
  quart: ['qt', 'quart'],
  gallon: ['gal', 'gallon'],
  pcs: ['pc', 'piece', 'ea', 'each'],
  dozen: ['dz', 'doz', 'dozen'],
  cm: ['cm', 'centimetre', 'centimeter'],
  in: ['in', 'inch', 'inches', '"', '″', '”', '“', "''", '’’'],
};

const UNIT_BY_SPELLING = new Map(
  Object.entries(SPELLINGS).flatMap(([unit, words]) =>
    words
      .flatMap((word) => (word.length > 1 ? [word, `${word}s`] : word))
      .map((word) => [word, unit as Unit | LengthUnit] as const),
  ),
);

export function unitNamed(text: string): Unit | LengthUnit | null {
  const spelling = text.replace(/[.\s]/g, '');
  // The one place where case counts: T is a tablespoon and t a teaspoon.
  return spelling === 'T' ? 'tbsp' : (UNIT_BY_SPELLING.get(spelling.toLowerCase()) ?? null);
}

export const isLengthUnit = (unit: Unit | LengthUnit): unit is LengthUnit =>
  LENGTH_UNITS.some((length) => length === unit);
