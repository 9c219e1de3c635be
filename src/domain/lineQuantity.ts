import { times } from './amountSums';
import type { Amount } from './kitchenMeasures';
import { skip, take, takeMeasures, takeRange, takeUnit, type Taken } from './lineMeasures';
import { CONTAINER, pattern, SIZE, VAGUE } from './recipeWords';
import type { MeasureSystem } from './units';

export interface Quantity {
  /** 2 cups, 2 eggs, 2 sheets of gelatine, or 2 tins, whose size a note has yet to give. */
  kind: 'measured' | 'pieces' | 'sheets' | 'unsized';
  /** What a size "each" is multiplied by. */
  count: number;
  measures: Amount[];
}

const PACK = pattern`^${CONTAINER}\.?(?= ?[a-z(])`;
const SHEETS = /^(?:sheets?|leaf|leaves) /i;
const UNSIZED = pattern`^(?:(?:${SIZE}|thin|thick|good|full|whole|heaped|level) )?(?:${CONTAINER}|${VAGUE})\.?(?= [a-z(\d])`;

const measured = (measures: Amount[], count: number, rest: string): Taken<Quantity> => ({
  value: { kind: 'measured', count, measures },
  rest: skip(PACK, rest),
});

/** The size that follows a count of packs: "x 397g", "(8 oz) packs" or "14-ounce can". */
function takePackSize(text: string, system: MeasureSystem): Taken<Amount[]> {
  const by = take(/^x(?= ?[\d(])/i, text);
  const size = takeMeasures(skip(/^[(-]/, by?.rest ?? text), system);
  if (!size) return null;
  const rest = skip(/^(?:each ?)?\)/i, size.rest);
  return by || PACK.test(rest) ? { value: size.value, rest } : null;
}

/** The quantity that a line starts with. */
export function takeQuantity(text: string, system: MeasureSystem): Taken<Quantity> {
  const given = takeMeasures(text, system);
  if (given) {
    // "2 1/4-ounce packets" are two of a quarter ounce, and "1 1/4-ounce packet" may be one.
    const pack = take(PACK, given.rest)?.value;
    if (pack && (/s\.?$/i.test(pack) || /^1 \d\//.test(text))) return null;
    return measured(given.value, given.value[0]?.amount ?? 1, given.rest);
  }

  // In "1-14 oz can" the dash is no range.
  const range = takeRange(text.replace(/^1 ?- ?(?=\d\d)/, '1 '));
  if (!range || takeUnit(range.rest)) return null;
  const count = range.value.top;

  const size = takePackSize(range.rest, system);
  if (size) return measured(times(size.value, count), count, size.rest);

  const rest = skip(/^x /i, range.rest);
  const pieces: Amount[] = [{ amount: count, unit: 'pcs' }];
  const sheets = take(SHEETS, rest);
  if (sheets) return { value: { kind: 'sheets', count, measures: pieces }, rest: sheets.rest };

  const unsized = take(UNSIZED, rest);
  return unsized
    ? { value: { kind: 'unsized', count, measures: [] }, rest: unsized.rest }
    : { value: { kind: 'pieces', count, measures: pieces }, rest };
}
