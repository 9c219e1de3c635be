export const ITEM_KINDS = ['ingredient', 'material'] as const;
export const BASE_UNITS = ['g', 'ml', 'pcs'] as const;
export const UNITS = ['g', 'kg', 'ml', 'l', 'pcs'] as const;
export const ADJUST_REASONS = ['purchase', 'waste', 'correction'] as const;
export const MOVEMENT_REASONS = [...ADJUST_REASONS, 'order', 'order_reversal'] as const;
export const PAN_SHAPES = ['round', 'square', 'rect'] as const;
export const OPEN_STATUSES = ['planned', 'in_progress', 'ready'] as const;
export const ORDER_STATUSES = [...OPEN_STATUSES, 'delivered', 'cancelled'] as const;
export const EXTRA_KINDS = ['amount', 'percent'] as const;
export const TASK_CATEGORIES = [
  'shopping',
  'baking',
  'decorating',
  'packing',
  'delivery',
  'other',
] as const;

export type BaseUnit = (typeof BASE_UNITS)[number];
export type Unit = (typeof UNITS)[number];
export type AdjustReason = (typeof ADJUST_REASONS)[number];
type PanShape = (typeof PAN_SHAPES)[number];
export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type TaskCategory = (typeof TASK_CATEGORIES)[number];

export interface Item {
  id: string;
  name: string;
  kind: (typeof ITEM_KINDS)[number];
  baseUnit: BaseUnit;
  /** In `baseUnit`, whatever `packUnit` says. */
  packQty: number;
  /** The unit that the pack size was typed in. */
  packUnit: Unit;
  packPrice: number;
  stock: number;
  lowThreshold: number;
  createdAt: string;
  updatedAt: string;
}

export interface StockMovement {
  id: string;
  itemId: string;
  delta: number;
  reason: (typeof MOVEMENT_REASONS)[number];
  orderId: string | null;
  at: string;
}

export interface Recipe {
  id: string;
  name: string;
  baseServings: number;
  panShape: PanShape | 'none';
  panA: number | null;
  panB: number | null;
  heightCm: number | null;
  notes: string;
}

export interface RecipeLine {
  id: string;
  recipeId: string;
  itemId: string;
  qty: number;
  unit: Unit;
}

export interface Pan {
  panShape: PanShape;
  panA: number;
  panB: number | null;
  heightCm: number | null;
}

export type CakeSize = ({ by: 'pan' } & Pan) | { by: 'servings'; servings: number };

export interface ExtraCost {
  name: string;
  kind: (typeof EXTRA_KINDS)[number];
  value: number;
}

/** Carries the item's name and unit, so that it stays readable whatever happens to the item. */
export interface CostLine {
  name: string;
  unit: BaseUnit;
  qty: number;
  unitCost: number;
}

/** One entry for each cake and material line of an order, in the same order. */
export interface CostSheet {
  cakes: CostLine[][];
  materials: CostLine[];
}

export interface Order {
  id: string;
  customerLabel: string;
  dueAt: string;
  status: OrderStatus;
  labourHours: number;
  hourlyRate: number;
  /** The sum of `extras` when the order was saved. */
  extraCost: number;
  salePrice: number | null;
  extras: ExtraCost[];
  servings: number | null;
  notes: string;
  costSheet: CostSheet;
}

export interface OrderCake {
  id: string;
  orderId: string;
  recipeId: string;
  factor: number;
  /** How the factor was found; null for a plain multiplier. */
  size: CakeSize | null;
}

export interface OrderMaterial {
  id: string;
  orderId: string;
  itemId: string;
  qty: number;
}

export interface Task {
  id: string;
  title: string;
  category: TaskCategory;
  dueAt: string | null;
  orderId: string | null;
  done: boolean;
  notes: string;
}

export interface Settings {
  currency: string;
  defaultHourlyRate: number;
  defaultLowThreshold: number;
  targetMarginPercent: number;
  priceStep: number;
}

export const DEFAULT_SETTINGS: Settings = {
  currency: '$',
  defaultHourlyRate: 0,
  defaultLowThreshold: 0,
  targetMarginPercent: 30,
  priceStep: 1,
};

export interface Records {
  items: Item;
  recipes: Recipe;
  recipeLines: RecipeLine;
  orders: Order;
  orderCakes: OrderCake;
  orderMaterials: OrderMaterial;
  stockMovements: StockMovement;
  tasks: Task;
}

/** A table comes after those that it points to. */
export const RECORD_TABLES = [
  'items',
  'recipes',
  'recipeLines',
  'orders',
  'orderCakes',
  'orderMaterials',
  'stockMovements',
  'tasks',
] as const;

export type RecordTable = keyof Records;
export type Bakery = { [Table in RecordTable]: Records[Table][] } & { settings: Settings };

export type Ingredient = Omit<RecipeLine, 'id' | 'recipeId'>;
export type CakeLine = Omit<OrderCake, 'id' | 'orderId'>;
export type MaterialLine = Omit<OrderMaterial, 'id' | 'orderId'>;

export interface OrderLines {
  cakes: CakeLine[];
  materials: MaterialLine[];
}

/** Without `stock`, a save leaves the stock as it is. */
export type ItemDraft = Omit<Item, 'id' | 'stock' | 'createdAt' | 'updatedAt'> & { stock?: number };
export type RecipeDraft = Omit<Recipe, 'id'> & { lines: Ingredient[] };
export type OrderDraft = Omit<Order, 'id' | 'extraCost' | 'costSheet'> & OrderLines;
export type TaskDraft = Omit<Task, 'id'>;

export type FullRecipe = Recipe & RecipeDraft;
export type FullOrder = Order & OrderLines;
