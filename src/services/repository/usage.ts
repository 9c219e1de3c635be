import { byParent } from '@/domain/catalog';
import { holdingsOf } from '@/domain/orderStock';
import type { OrderHeading, Recipe } from '@/domain/records';
import { Refusal } from '@/schemas/refusal';
import { distinct, type Context } from './context';
import { findHeadings } from './orderLists';

const ORDERS_NAMED = 8;
const MOVEMENTS_AT_A_TIME = 200;

/** What stands in the way of a change. Of years of orders, only the latest are named. */
export interface Usage {
  recipes: Pick<Recipe, 'name'>[];
  orders: OrderHeading[];
  moreOrders: boolean;
}

export class InUse extends Refusal {
  constructor(
    message: string,
    readonly usage: Usage,
  ) {
    super(message);
  }
}

async function ordersHolding(context: Context, itemId: string): Promise<string[]> {
  const { tables } = context;
  const holders = new Set<string>();
  for (let offset = 0; holders.size <= ORDERS_NAMED; offset += MOVEMENTS_AT_A_TIME) {
    const page = await tables.find('stockMovements', {
      where: { itemId },
      fields: ['orderId'],
      orderBy: 'at',
      descending: true,
      limit: MOVEMENTS_AT_A_TIME,
      offset,
    });
    const orders = await findHeadings(
      context,
      page.map(({ orderId }) => orderId),
    );
    const orderId = orders.map(({ id }) => id);
    const movements = await tables.find('stockMovements', { where: { orderId, itemId } });
    const movementsOf = byParent(movements, (movement) => movement.orderId ?? '');
    for (const id of orderId) if (holdingsOf(movementsOf(id)).size > 0) holders.add(id);
    if (page.length < MOVEMENTS_AT_A_TIME) break;
  }
  return [...holders];
}

async function refuseIfUsed(
  context: Context,
  message: string,
  recipeIds: string[],
  orderIds: string[],
) {
  if (recipeIds.length + orderIds.length === 0) return;
  const ids = distinct(orderIds);
  throw new InUse(message, {
    recipes: await context.tables.find('recipes', { where: { id: recipeIds }, fields: ['name'] }),
    orders: await findHeadings(context, ids.slice(0, ORDERS_NAMED)),
    moreOrders: ids.length > ORDERS_NAMED,
  });
}

const LATEST_LINES = { descending: true, limit: 100 };

export async function refuseIfItemUsed(context: Context, itemId: string, message: string) {
  const lines = await context.tables.find('recipeLines', { where: { itemId } });
  const materials = await context.tables.find('orderMaterials', {
    where: { itemId },
    ...LATEST_LINES,
  });
  const orderIds = [
    ...materials.map((line) => line.orderId),
    ...(await ordersHolding(context, itemId)),
  ];
  await refuseIfUsed(
    context,
    message,
    lines.map((line) => line.recipeId),
    orderIds,
  );
}

export async function refuseIfRecipeUsed(context: Context, recipeId: string, message: string) {
  const cakes = await context.tables.find('orderCakes', { where: { recipeId }, ...LATEST_LINES });
  await refuseIfUsed(
    context,
    message,
    [],
    cakes.map((cake) => cake.orderId),
  );
}
