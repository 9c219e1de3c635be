import { agree } from './amountSums';
import type { Amount } from './kitchenMeasures';
import { fromEachFigure, holdsMeasure, take } from './lineMeasures';
import { guessName, readName, type Named } from './lineName';
import { measuresWithNotes } from './lineNotes';
import { takeQuantity, type Quantity } from './lineQuantity';
import { plainLine, withFigures } from './lineText';
import { CONTAINER, COUNTED, NOT_LEVEL, pattern, PREPARED, SIZE, VAGUE } from './recipeWords';
import { MAX_TYPED } from './typedNumbers';
import type { MeasureSystem } from './units';
import { isLengthUnit, unitNamed } from './unitWords';

export const MAX_LINE_LENGTH = 500;

export interface IngredientLine {
  name: string;
  /** The same quantity, in each measure that the line gives. */
  measures: Amount[];
}

type Parts = Named & { quantity: Quantity };

const BY_THE_PIECE = pattern`\b${COUNTED}$`;
const NOT_A_PIECE = pattern`^\W|\b(?:of|half|quarters?|${CONTAINER}|${VAGUE}) |^(?:zest|juice|min(?:ute)?s?|hours?|servings?)$`;
const OF_FRUIT =
  /^(?:[a-z]+,? ){0,5}(?:zest|rind|juice|peel|seeds|pulp|flesh)(?: only)? (?:of |from |(?=\d))/i;
const FRUIT_PART = / (?:zest|rind|juice)(?: (?:and|&) (?:zest|rind|juice))?(?: only)?$/i;

/** "240 g flour", or "zest of 1 lemon", which takes a lemon. */
function quantityFirst(line: string, system: MeasureSystem): Parts | null {
  const fruit = take(OF_FRUIT, line.replace(/ [&+] /, ' and '))?.rest.replace(/^an? /i, '1 ');
  const quantity = takeQuantity(withFigures(fruit ?? line), system);
  if (!quantity || (fruit && quantity.value.kind !== 'pieces')) return null;
  const named = readName(quantity.rest);
  const name = quantity.value.kind === 'pieces' ? named.name.replace(FRUIT_PART, '') : named.name;
  return { ...named, name, quantity: quantity.value };
}

const NAME_END = /(?:[-:=,(. ]|\bx)$/i;
const AFTER_QUANTITY = pattern`^(?:$|[,;()]|${PREPARED}|${SIZE}(?:,|$))`;
// The figure after such words is not the line's quantity: "Oil for frying, plus 1 tbsp".
const NO_BARE_NAME = /\+|\b(?:to|at|for|in|into|with|plus|per|from|oven)\b|\bor$/i;

/** "Flour: 240 g", "Eggs x3", or the cells of a spreadsheet. */
function nameFirst(line: string, system: MeasureSystem): Parts | null {
  const tail = fromEachFigure(line).find((text) => !/^(?:\d+ ?%|00\b)/.test(text)) ?? '';
  const head = line.slice(0, line.length - tail.length);
  const quantity = takeQuantity(tail, system);
  if (!quantity || !NAME_END.test(head) || NO_BARE_NAME.test(head.trim())) return null;
  if (!AFTER_QUANTITY.test(quantity.rest)) return null;

  const named = readName(`${head.replace(/(?: x|[-=]) ?$/i, '')}, ${quantity.rest}`);
  const { kind, count } = quantity.value;
  // "Raisins 100" has lost its unit, and "Board 10" is a name.
  const isCount = BY_THE_PIECE.test(named.name) && (count <= 1 || /(?:s|egg)$/i.test(named.name));
  return kind === 'pieces' && !isCount ? null : { ...named, quantity: quantity.value };
}

/** "2 eggs" counts eggs, but "250 flour" and "2 teasoons vanilla" count nothing. */
function countsPieces(name: string, count: number) {
  const units = name.split(/[ -]/).slice(0, -1).map(unitNamed);
  if (NOT_A_PIECE.test(name) || units.some((unit) => unit && !isLengthUnit(unit))) return false;
  return BY_THE_PIECE.test(name) || (count > 1 ? /[^s]s$/i.test(name) : !name.includes(' '));
}

const NO_NAME = pattern`^(?:$|[^a-z\u00C0-\uFFFF]+$|[/|]|(?:each|or|and|plus|minus|less|to|x)\b|${NOT_LEVEL})`;
// Names that start with the name of a unit.
const NOT_A_UNIT =
  /\b(?:pound cakes?(?! flour)|cup cakes?(?! |\/)|cup cake (?:case|liner|box|topper))/i;
// A second count or a multiple, but not the figure in 00 flour, 70 % chocolate or a 9 inch crust.
const STRAY_FIGURE = /(?:^| )(?:[1-9][\d.,/]* (?!in\b|inch|cm|%|per)|x ?\d+$|per (?!cent))/i;
// More than this many "C" is an oven.
const MOST_CUPS = 99;
const IN_STICKS = /butter|margarine|shortening|crisco|oleo/i;

function sureMeasures({ quantity, ...named }: Parts, system: MeasureSystem): Amount[] {
  const { name } = named;
  if (NO_NAME.test(name) || STRAY_FIGURE.test(name) || holdsMeasure(name)) return [];
  if (quantity.kind === 'pieces' && !countsPieces(name, quantity.count)) return [];

  const measures = measuresWithNotes(quantity, named, system) ?? [];
  const isSound = ({ amount, unit }: Amount) =>
    amount > 0 &&
    amount <= (unit === 'cup' ? MOST_CUPS : MAX_TYPED) &&
    (unit !== 'stick' || IN_STICKS.test(name));
  return measures.every(isSound) && agree(measures) ? measures : [];
}

/** Every line gives a name, if only a guess. It gives measures only where they are sure. */
export function examineLine(text: string, system: MeasureSystem): IngredientLine & Named {
  const line = plainLine(text.slice(0, MAX_LINE_LENGTH));
  const parts = quantityFirst(line, system) ?? nameFirst(line, system);
  const { name, written, notes } = parts && !NO_NAME.test(parts.name) ? parts : guessName(line);
  const isReadable = parts && text.length <= MAX_LINE_LENGTH && !NOT_A_UNIT.test(line);
  return {
    name: name || line,
    written,
    notes,
    measures: isReadable ? sureMeasures(parts, system) : [],
  };
}

/** Null where the line is not understood for sure. A measure in two parts adds up in US sizes. */
export function readIngredientLine(text: string): IngredientLine | null {
  const { name, measures } = examineLine(text, 'us');
  return measures.length > 0 ? { name, measures } : null;
}
