import type {
  CakeLine,
  FullOrder,
  Ingredient,
  Item,
  MaterialLine,
  Order,
  Recipe,
  Settings,
  Task,
} from './records';
import type { Count } from './shelf';

// What the baker enters. The rest of each record is worked out when it is saved.

type WorkedOutOfItem = 'id' | 'packQty' | 'lowThreshold' | 'stock' | 'createdAt' | 'updatedAt';

/** Without a count, a save leaves the stock as it is. */
export type ItemDraft = Omit<Item, WorkedOutOfItem> & { count?: Count };
export type IngredientDraft = Pick<Ingredient, 'itemId' | 'measure'>;
export type RecipeDraft = Omit<Recipe, 'id'> & { lines: IngredientDraft[] };
export type MaterialDraft = Omit<MaterialLine, 'qty'>;
export type TaskDraft = Omit<Task, 'id' | 'origin'>;

/** A line whose id the stored order does not have is a new line. */
export interface OrderDraft extends Omit<Order, 'id' | 'customerKey' | 'extraCost' | 'costSheet'> {
  cakes: CakeLine[];
  materials: MaterialDraft[];
}

export const NEW_LINE = '';

export const blankOrder = (dueAt: Date, settings: Settings): OrderDraft => ({
  customerLabel: '',
  dueAt: dueAt.toISOString(),
  status: 'planned',
  cakes: [],
  materials: [],
  labourHours: 0,
  hourlyRate: settings.defaultHourlyRate,
  rateGiven: settings.rateGiven,
  extras: settings.usualExtras,
  salePrice: null,
  servings: null,
  notes: '',
});

/** What went into an earlier order, for a new one to repeat at today's prices and rate. */
export function repeatOf(order: FullOrder, { usualExtras }: Settings) {
  const { cakes, materials, labourHours, salePrice } = order;
  const added = usualExtras.filter(
    (usual) => !order.extras.some(({ name }) => name === usual.name),
  );
  return {
    cakes,
    materials,
    labourHours,
    salePrice,
    extras: [...order.extras, ...added],
  };
}

export const duplicateOf = (order: FullOrder, dueAt: Date, settings: Settings): OrderDraft => ({
  ...blankOrder(dueAt, settings),
  ...repeatOf(order, settings),
  ...(!settings.rateGiven && { hourlyRate: order.hourlyRate, rateGiven: order.rateGiven }),
  customerLabel: order.customerLabel,
  servings: order.servings,
  notes: order.notes,
});
