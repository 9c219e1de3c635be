import { byId } from '@/domain/catalog';
import { planTasks } from '@/domain/planning';
import type { Order, Task, TaskCategory, TaskDraft } from '@/domain/records';
import { previewStock, type StockEffect } from '@/domain/stock';
import { taskDraft } from '@/schemas/records';
import { accept } from '@/schemas/refusal';
import type { Query } from '../storage/storage';
import { existing, findOne, type Context } from './context';
import { findItems } from './items';
import { getOrder } from './orderLists';
import { findOrderNames, type OrderName } from './users';

export interface LinkedTask extends Task {
  order: OrderName | null;
}

export interface TaskFilter {
  done: boolean;
  category?: TaskCategory;
}

async function findTasks(context: Context, query: Query<Task>): Promise<LinkedTask[]> {
  const tasks = await context.tables.find('tasks', query);
  const orders = byId(
    await findOrderNames(
      context,
      tasks.map((task) => task.orderId),
    ),
  );
  return tasks.map((task) => ({ ...task, order: orders.get(task.orderId ?? '') ?? null }));
}

/** Open tasks come soonest first and done ones latest first; undated ones last. */
export const listTasks = (context: Context, where: TaskFilter, limit: number) =>
  findTasks(context, { where, orderBy: 'dueAt', descending: where.done, limit });

export const getTask = async (context: Context, id: string) =>
  (await findTasks(context, { where: { id } }))[0] ?? null;

/** Creates the task where `id` is null. Returns its id. */
export async function saveTask(context: Context, id: string | null, draft: TaskDraft) {
  const fields = accept(taskDraft, draft);
  if (fields.orderId !== null) existing(await findOne(context, 'orders', fields.orderId));
  const taskId = id === null ? context.newId() : existing(await findOne(context, 'tasks', id)).id;
  await context.tables.put('tasks', [{ id: taskId, ...fields }]);
  return taskId;
}

export async function setTaskDone(context: Context, id: string, done: boolean) {
  await context.tables.put('tasks', [{ ...existing(await findOne(context, 'tasks', id)), done }]);
}

export const deleteTask = ({ tables }: Context, id: string) => tables.remove('tasks', { id });

export type TaskWriter = (
  category: ReturnType<typeof planTasks>['missing'][number]['category'],
  order: Order,
  shortfalls: StockEffect[],
) => Pick<Task, 'title' | 'notes'>;

/** Adds the tasks that an order lacks, in the words of `write`. Returns how many it added or moved. */
export async function generateTasks(context: Context, orderId: string, write: TaskWriter) {
  const order = existing(await getOrder(context, orderId));
  // The order has taken its stock already, so the shelf is judged with no further moves.
  const shortfalls = previewStock([], order.held, await findItems(context, [...order.held.keys()]));
  const { missing, moved } = planTasks({
    dueAt: order.dueAt,
    existing: await context.tables.find('tasks', { where: { orderId } }),
    isShort: shortfalls.length > 0,
    now: context.now,
  });
  for (const task of missing) {
    const words = write(task.category, order, shortfalls);
    await saveTask(context, null, { ...task, ...words, orderId, done: false });
  }
  await context.tables.put('tasks', moved);
  return missing.length + moved.length;
}
