import { lookUp, type Catalog } from './catalog';
import { sheetLines } from './costing';
import { itemOf } from './costSheet';
import type { CostSheet } from './records';
import { keptStock, netByItem, type Holdings, type Move } from './stock';

const takenBy = (moves: Move[]): Holdings =>
  new Map(
    [...netByItem(moves)].filter(([, delta]) => delta !== 0).map(([id, delta]) => [id, -delta]),
  );

/** What an order's recorded movements still hold. */
export const holdingsOf = (moves: Move[]) =>
  takenBy(moves.filter(({ reason }) => reason === 'order' || reason === 'order_reversal'));

/** What an order's movements have written off since it last took stock. */
export function writtenOffBy(moves: Move[]): Holdings {
  const lastTake = moves.map(({ reason }) => reason).lastIndexOf('order');
  return takenBy(moves.slice(lastTake + 1).filter(({ reason }) => reason === 'waste'));
}

const reversals = (holdings: Holdings) =>
  [...holdings].map(([itemId, delta]): Move => ({ itemId, delta, reason: 'order_reversal' }));

/** Gives back what an order holds. Ingredients that were `used` leave the shelf again as waste. */
export const planRelease = (holdings: Holdings, items: Catalog['items'], used = false) =>
  reversals(holdings).flatMap((reversal): Move[] =>
    used && lookUp(items, reversal.itemId).kind === 'ingredient'
      ? [reversal, { ...reversal, delta: -reversal.delta, reason: 'waste' }]
      : [reversal],
  );

/** Undoes a write-off, so that the order can hold those ingredients again. */
export const planRecovery = (writtenOff: Holdings) =>
  [...writtenOff].map(([itemId, delta]): Move => ({ itemId, delta, reason: 'correction' }));

const takesOf = (sheet: CostSheet, items: Catalog['items']) =>
  sheetLines(sheet).flatMap((line): Move[] => {
    const item = itemOf(line, items);
    return item ? [{ itemId: item.id, delta: keptStock(-line.qty), reason: 'order' }] : [];
  });

interface Taking {
  sheet: CostSheet;
  /** The stored sheet, where what was taken for it stands. */
  takenFor: CostSheet | null;
  holdings: Holdings;
  items: Catalog['items'];
}

/** Reverses and takes again each item whose need has changed, and leaves the others alone. */
export function planTaking({ sheet, takenFor, holdings, items }: Taking): Move[] {
  const takes = takesOf(sheet, items);
  const needs = takenBy(takes);
  const met = takenFor ? takenBy(takesOf(takenFor, items)) : holdings;
  return [...reversals(holdings), ...takes].filter(
    ({ itemId }) => needs.get(itemId) !== met.get(itemId),
  );
}

/** What an order holds once the moves are made. */
export const holdingsAfter = (holdings: Holdings, moves: Move[]) =>
  holdingsOf([...reversals(holdings).map((move) => ({ ...move, delta: -move.delta })), ...moves]);
