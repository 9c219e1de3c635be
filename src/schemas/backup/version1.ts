import type { Catalog } from '@/domain/catalog';
import { withoutHeight } from '@/domain/pans';
import type { CostLine, CostSheet, Order, Recipe, Task } from '@/domain/records';
import { factorFor, type Scale } from '@/domain/scaling';
import { keptStock, type Move } from '@/domain/stock';

// Recovers what version 1 did not store.

const GENERATED_TITLES: Partial<Record<Task['category'], string>> = {
  shopping: 'Shop for',
  baking: 'Bake for',
  decorating: 'Decorate for',
};

export function originOf(task: Omit<Task, 'origin'>, order?: Order): Task['origin'] {
  const start = GENERATED_TITLES[task.category];
  const isGenerated =
    start && order && task.title === `${start} ${order.customerLabel || 'Unnamed order'}`;
  return isGenerated ? 'generated' : 'own';
}

/** A size kept its height even where the recipe had none, so that the factor ignored it. */
export function costedSizeOf({ size, factor }: Scale, recipe: Recipe) {
  if (size?.by !== 'pan') return size;
  const flat = withoutHeight(size);
  const wasIgnored =
    recipe.heightCm === null ||
    (factorFor(recipe, flat) === factor && factorFor(recipe, size) !== factor);
  return wasIgnored ? flat : size;
}

type StoredLine = Omit<CostLine, 'itemId'> & Partial<Pick<CostLine, 'itemId'>>;
type StoredCake = Omit<CostSheet['cakes'][number], 'lines'> & { lines: StoredLine[] };

/** The movements of the last save that took stock: one for each line of its sheet, in order. */
function lastTakes(movements: Move[]) {
  const reasons = movements.map(({ reason }) => reason);
  const end = reasons.lastIndexOf('order') + 1;
  let start = end;
  while (reasons[start - 1] === 'order') start--;
  return movements.slice(start, end);
}

/** Gives each line the item that the order took for it. Names may have changed since. */
export function recoverItemIds(
  { cakes, materials }: { cakes: StoredCake[]; materials: CostLine[] },
  movements: Move[],
  items: Catalog['items'],
) {
  const unknown = cakes.flatMap(({ lines }) => lines).filter(({ itemId }) => itemId === undefined);
  const takes = unknown.length > 0 ? lastTakes(movements) : [];
  const found = new Map<StoredLine, string>();

  const sameUnit = (line: StoredLine, id: string) => items.get(id)?.baseUnit === line.unit;
  const sameName = (line: StoredLine, id: string) => items.get(id)?.name === line.name;
  const sameQty = (line: StoredLine, take: Move) => keptStock(line.qty + take.delta) === 0;

  function pair(lines: StoredLine[], isAlike: (line: StoredLine, take: Move) => boolean) {
    for (const line of lines.filter((one) => !found.has(one))) {
      const index = takes.findIndex((take) => isAlike(line, take) && sameUnit(line, take.itemId));
      const [take] = index < 0 ? [] : takes.splice(index, 1);
      if (take) found.set(line, take.itemId);
    }
  }
  pair(materials, (line, take) => sameQty(line, take) && line.itemId === take.itemId);
  pair(unknown, (line, take) => sameQty(line, take) && sameName(line, take.itemId));
  pair(unknown, sameQty);

  const named = (line: StoredLine) =>
    [...movements.map(({ itemId }) => itemId), ...items.keys()].find(
      (id) => sameName(line, id) && sameUnit(line, id),
    );
  const itemIdOf = (line: StoredLine) =>
    line.itemId === undefined ? (found.get(line) ?? named(line) ?? null) : line.itemId;

  return cakes.map((cake) => ({
    ...cake,
    lines: cake.lines.map((line): CostLine => ({ ...line, itemId: itemIdOf(line) })),
  }));
}
