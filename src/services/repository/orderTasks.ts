import { t } from 'i18next';
import isEqual from 'lodash/isEqual';
import type { OrderHeading, Task } from '@/domain/records';
import { rulesOf } from '@/domain/statuses';
import { isBelowZero } from '@/domain/stock';
import { followOrder, missingSteps, type StepTitle } from '@/domain/tasks';
import { customerName } from '@/i18n/names';
import { accept, Refusal } from '@/schemas/refusal';
import { title } from '@/schemas/rules';
import { listItems } from './catalog';
import { existing, type Context } from './context';
import { getOrder } from './orderLists';

const titleOf: StepTitle = (step, order) =>
  t(`generated.${step}`, { customer: customerName(order) });

const tasksOf = ({ tables }: Context, orderId: string) =>
  tables.find('tasks', { where: { orderId } });

/** Adds the tasks that an order lacks. Returns how many. */
export async function generateTasks(context: Context, orderId: string) {
  const order = existing(await getOrder(context, orderId));
  if (rulesOf(order).tasks !== 'open') throw new Refusal(t('refusal.noTasks'));
  const items = await listItems(context, [...order.holdings.keys()]);
  const isShort = items.some(({ stock }) => isBelowZero(stock));

  const steps = missingSteps(order, await tasksOf(context, orderId), isShort, context.now);
  const tasks = steps.map(({ step, dueAt }): Task => ({
    id: context.newId(),
    title: titleOf(step, order),
    category: step,
    dueAt,
    orderId,
    done: false,
    notes: '',
    origin: 'generated',
  }));
  await context.tables.add('tasks', tasks);
  return tasks.length;
}

/** Moves, renames, closes or removes an order's tasks as it changes. */
export async function carryTasks(context: Context, before: OrderHeading, after: OrderHeading) {
  const { tables, now } = context;
  for (const task of await tasksOf(context, before.id)) {
    const carried = followOrder(task, { before, after, now, titleOf });
    if (!carried) await tables.remove('tasks', { id: task.id });
    else if (!isEqual(carried, task))
      await tables.put('tasks', [{ ...carried, title: accept(title, carried.title) }]);
  }
}

export async function unlinkTasks(context: Context, orderId: string) {
  const tasks = await tasksOf(context, orderId);
  await context.tables.put(
    'tasks',
    tasks.map((task) => ({ ...task, orderId: null, origin: 'own' })),
  );
}
