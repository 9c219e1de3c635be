import { byId } from '@/domain/catalog';
import type { TaskDraft } from '@/domain/drafts';
import { isBehind } from '@/domain/orderLife';
import type { OrderHeading, Task, TaskCategory } from '@/domain/records';
import { originAfterEdit, statusAfterTick } from '@/domain/tasks';
import { taskDraft } from '@/schemas/drafts';
import { accept } from '@/schemas/refusal';
import type { Query } from '../storage/storage';
import { catalogFor } from './catalog';
import { existing, findOne, type Context } from './context';
import { findHeadings, getOrder } from './orderLists';
import { setStatus } from './orders';

export interface LinkedTask extends Task {
  order: OrderHeading | null;
}

export interface TaskFilter {
  done: boolean;
  category?: TaskCategory;
}

async function findTasks(context: Context, query: Query<Task>): Promise<LinkedTask[]> {
  const tasks = await context.tables.find('tasks', query);
  const orders = byId(
    await findHeadings(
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
export async function saveTask(context: Context, id: string | null, input: TaskDraft) {
  const draft = accept(taskDraft, input);
  if (draft.orderId !== null) existing(await findOne(context, 'orders', draft.orderId));
  const saved = id === null ? null : existing(await findOne(context, 'tasks', id));
  const task = { id: id ?? context.newId(), ...draft, origin: originAfterEdit(saved, draft) };
  await context.tables.put('tasks', [task]);
  return task.id;
}

async function hasFallenBehind(context: Context, orderId: string) {
  const order = existing(await getOrder(context, orderId));
  return isBehind(order, await catalogFor(context, [order], [order]), context.now);
}

/** Returns the task's order, where the tick has changed its status. */
export async function setTaskDone(context: Context, id: string, done: boolean) {
  const { order, ...saved } = existing(await getTask(context, id));
  const task = { ...saved, done };
  await context.tables.put('tasks', [task]);
  const status = order && statusAfterTick(task, order);
  if (!status) return null;
  // Unticking takes back a slip, but never what the order cost when it was started.
  if (!done && (await hasFallenBehind(context, order.id))) return null;
  await setStatus(context, order.id, status);
  return { ...order, status };
}

export const deleteTask = ({ tables }: Context, id: string) => tables.remove('tasks', { id });
