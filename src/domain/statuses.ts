import { dayOf } from './days';
import { ORDER_STATUSES, type Order, type OrderStatus } from './records';

interface StatusRules {
  /** It has taken its ingredients and materials, and counts as a sale. */
  holdsStock: boolean;
  /** Whether its quantities follow its recipes, or stay as they were taken. */
  followsRecipes: 'always' | 'untilDue' | 'never';
  /** Whether it is costed at today's prices, or at those of when it was started. */
  followsPrices: boolean;
  /** What it lacks is still to be bought, until its day has passed. */
  needsShopping: boolean;
  /** It is still to be delivered, so it can be overdue. */
  isOpen: boolean;
  showsEarnings: boolean;
  /** What becomes of its generated tasks. Only where they are open can more be generated. */
  tasks: 'open' | 'done' | 'removed';
}

// prettier-ignore
export const STATUS_RULES: Record<OrderStatus, StatusRules> = {
  quote:       { holdsStock: false, followsRecipes: 'always',   followsPrices: true,  needsShopping: true,  isOpen: false, showsEarnings: true,  tasks: 'removed' },
  planned:     { holdsStock: true,  followsRecipes: 'untilDue', followsPrices: true,  needsShopping: true,  isOpen: true,  showsEarnings: true,  tasks: 'open' },
  in_progress: { holdsStock: true,  followsRecipes: 'never',    followsPrices: false, needsShopping: true,  isOpen: true,  showsEarnings: true,  tasks: 'open' },
  ready:       { holdsStock: true,  followsRecipes: 'never',    followsPrices: false, needsShopping: false, isOpen: true,  showsEarnings: true,  tasks: 'done' },
  delivered:   { holdsStock: true,  followsRecipes: 'never',    followsPrices: false, needsShopping: false, isOpen: false, showsEarnings: true,  tasks: 'done' },
  cancelled:   { holdsStock: false, followsRecipes: 'never',    followsPrices: false, needsShopping: false, isOpen: false, showsEarnings: false, tasks: 'removed' },
};

export type OrderState = Pick<Order, 'status' | 'dueAt'>;
type WithStatus = Pick<Order, 'status'>;

export const rulesOf = ({ status }: WithStatus) => STATUS_RULES[status];

const statusesWhere = (holds: (rules: StatusRules) => boolean) =>
  ORDER_STATUSES.filter((status) => holds(STATUS_RULES[status]));

export const OPEN_STATUSES = statusesWhere((rules) => rules.isOpen);
export const QUOTE_STATUSES = statusesWhere((rules) => rules.needsShopping && !rules.holdsStock);
/** An order in one of these is waiting, until its day has passed. */
export const WAITING_STATUSES = statusesWhere((rules) => rules.followsRecipes === 'untilDue');
/** An order in one of these is on the shopping list, until its day has passed. */
export const SHOPPING_STATUSES = statusesWhere((rules) => rules.needsShopping && rules.holdsStock);

const isPastDay = ({ dueAt }: OrderState, now: Date) => dayOf(dueAt) < dayOf(now);

export const isQuote = ({ status }: WithStatus) => QUOTE_STATUSES.includes(status);

export const isCancelled = (order: WithStatus) => !rulesOf(order).showsEarnings;

/** Accepted and not started, whether or not its day has passed. */
export const canStart = ({ status }: WithStatus) => WAITING_STATUSES.includes(status);

export const isWaiting = (order: OrderState, now: Date) =>
  canStart(order) && !isPastDay(order, now);

export const isToBeMade = (order: OrderState, now: Date) =>
  SHOPPING_STATUSES.includes(order.status) && !isPastDay(order, now);

export const followsRecipes = (order: OrderState, now: Date) =>
  rulesOf(order).followsRecipes === 'always' || isWaiting(order, now);

export const isOrderOverdue = (order: OrderState, now: Date) =>
  rulesOf(order).isOpen && order.dueAt < now.toISOString();
