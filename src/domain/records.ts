import type { BaseUnit, CupWeight, LengthUnit, Measure, MeasureSystem, MetricUnit } from './units';

export const ITEM_KINDS = ['ingredient', 'material'] as const;
export const ADJUST_REASONS = ['purchase', 'waste', 'correction'] as const;
export const MOVEMENT_REASONS = [...ADJUST_REASONS, 'order', 'order_reversal'] as const;
export const PAN_SHAPES = ['round', 'square', 'rect'] as const;
export const ORDER_STATUSES = [
  'quote',
  'planned',
  'in_progress',
  'ready',
  'delivered',
  'cancelled',
] as const;
export const EXTRA_KINDS = ['amount', 'percent'] as const;
export const TASK_CATEGORIES = [
  'shopping',
  'baking',
  'decorating',
  'packing',
  'delivery',
  'other',
] as const;
/** A `redated` task was generated, and then given its day by the baker. */
export const TASK_ORIGINS = ['own', 'generated', 'redated'] as const;

export type AdjustReason = (typeof ADJUST_REASONS)[number];
type PanShape = (typeof PAN_SHAPES)[number];
export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type TaskCategory = (typeof TASK_CATEGORIES)[number];

// Each Measure is what the baker typed for the quantity before it.

export interface Item {
  id: string;
  name: string;
  kind: (typeof ITEM_KINDS)[number];
  baseUnit: BaseUnit;
  packQty: number;
  packMeasure: Measure;
  packPrice: number;
  stock: number;
  lowThreshold: number;
  lowMeasure: Measure;
  cupWeight: CupWeight | null;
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

/** Lengths are in cm, whatever unit they were typed in. */
export interface Pan {
  panShape: PanShape;
  panA: number;
  panB: number | null;
  panUnit: LengthUnit;
  heightCm: number | null;
  heightUnit: LengthUnit;
}

export interface OptionalPan extends Omit<Pan, 'panShape' | 'panA'> {
  panShape: PanShape | 'none';
  panA: number | null;
}

export interface Recipe extends OptionalPan {
  id: string;
  name: string;
  baseServings: number;
  /** An icing or fondant, which scales by a cake's top and sides. */
  isCovering: boolean;
  notes: string;
}

export interface RecipeLine {
  id: string;
  recipeId: string;
  itemId: string;
  qty: number;
  unit: MetricUnit;
  measure: Measure;
}

export type CakeSize = ({ by: 'pan' } & Pan) | { by: 'servings'; servings: number };

export interface ExtraCost {
  name: string;
  kind: (typeof EXTRA_KINDS)[number];
  value: number;
}

/** Carries the item's name and unit, so that it stays readable whatever happens to the item. */
export interface CostLine {
  /** Null where version 1 stored the line and its item was deleted since. */
  itemId: string | null;
  name: string;
  unit: BaseUnit;
  qty: number;
  unitCost: number;
}

export interface CakeEntry {
  id: string;
  servings: number;
  /** The size that its recipe was written for, where the line has none of its own. */
  writtenFor: CakeSize | null;
  lines: CostLine[];
}

/** One entry for each cake and material line of an order, under that line's id. */
export interface CostSheet {
  cakes: CakeEntry[];
  materials: ({ id: string } & CostLine)[];
}

export interface Order {
  id: string;
  customerLabel: string;
  /** The label as a search matches it. */
  customerKey: string;
  dueAt: string;
  status: OrderStatus;
  labourHours: number;
  hourlyRate: number;
  /** Tells a rate of 0 that she chose from one that she left blank. */
  rateGiven: boolean;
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
  /** The size's factor times the count. */
  factor: number;
  /** Null for the recipe as it is written. */
  size: CakeSize | null;
  count: number;
  /** Lines of an order with the same number are the parts of one tier. */
  tier: number;
}

export interface OrderMaterial {
  id: string;
  orderId: string;
  itemId: string;
  qty: number;
  measure: Measure;
}

export interface Task {
  id: string;
  title: string;
  category: TaskCategory;
  dueAt: string | null;
  orderId: string | null;
  done: boolean;
  notes: string;
  origin: (typeof TASK_ORIGINS)[number];
}

export interface Settings {
  currency: string;
  defaultHourlyRate: number;
  rateGiven: boolean;
  defaultLowThreshold: number;
  targetMarginPercent: number;
  priceStep: number;
  /** Null until she chooses; the phone's region stands in. */
  measures: MeasureSystem | null;
  /** The extra costs that every new order starts with. */
  usualExtras: ExtraCost[];
}

export const DEFAULT_SETTINGS: Settings = {
  currency: '$',
  defaultHourlyRate: 0,
  rateGiven: false,
  defaultLowThreshold: 0,
  targetMarginPercent: 30,
  priceStep: 1,
  measures: null,
  usualExtras: [],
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
export type CakeLine = Omit<OrderCake, 'orderId'>;
export type MaterialLine = Omit<OrderMaterial, 'orderId'>;

export interface OrderLines {
  cakes: CakeLine[];
  materials: MaterialLine[];
}

export type FullRecipe = Recipe & { lines: Ingredient[] };
export type FullOrder = Order & OrderLines;

/** Enough of an order to name it and place it in its life. */
export type OrderHeading = Pick<Order, 'id' | 'customerLabel' | 'dueAt' | 'status'>;
