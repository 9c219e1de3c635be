import { clockOf, dayOf, daysAfter, daysBetween, momentOf, type Day } from './days';
import type { TaskDraft } from './drafts';
import type { OrderHeading, OrderStatus, Task, TaskCategory } from './records';
import { canStart, rulesOf } from './statuses';

// The times keep the steps in their order when they fall on one day.
const STEPS = {
  shopping: { daysAhead: 3, clock: '11:00' },
  baking: { daysAhead: 2, clock: '12:00' },
  decorating: { daysAhead: 1, clock: '13:00' },
} as const;

type Step = keyof typeof STEPS;
export type StepTitle = (step: Step, order: Pick<OrderHeading, 'customerLabel'>) => string;

const isStep = (category: TaskCategory): category is Step => category in STEPS;

/** The step of its order that a generated task stands for. Null for her own tasks. */
export const stepOf = ({ origin, category }: Pick<Task, 'origin' | 'category'>) =>
  origin !== 'own' && isStep(category) ? category : null;

export const isTaskOverdue = (task: Pick<Task, 'done' | 'dueAt'>, now: Date) =>
  !task.done && task.dueAt !== null && dayOf(task.dueAt) < dayOf(now);

const notBefore = (earliest: Day, day: Day) => (day < earliest ? earliest : day);

/** Ahead of the order, and in the past only if the order is. */
function stepDueAt(step: Step, order: OrderHeading, today: Day) {
  const { daysAhead, clock } = STEPS[step];
  const dueDay = dayOf(order.dueAt);
  const ahead = daysAfter(dueDay, -daysAhead);
  return momentOf(dueDay < today ? ahead : notBefore(today, ahead), clock).toISOString();
}

export function missingSteps(order: OrderHeading, tasks: Task[], isShort: boolean, now: Date) {
  return (Object.keys(STEPS) as Step[])
    .filter(
      (step) => (step !== 'shopping' || isShort) && !tasks.some((task) => stepOf(task) === step),
    )
    .map((step) => ({ step, dueAt: stepDueAt(step, order, dayOf(now)) }));
}

/** A generated task becomes hers when she gives it another order or category. */
export function originAfterEdit(saved: Task | null, draft: TaskDraft): Task['origin'] {
  if (!saved || saved.origin === 'own') return 'own';
  if (draft.orderId !== saved.orderId || draft.category !== saved.category) return 'own';
  return draft.dueAt === saved.dueAt ? saved.origin : 'redated';
}

/** The status that ticking or unticking a task gives its order, if it changes it. */
export function statusAfterTick(task: Task, order: OrderHeading): OrderStatus | null {
  const [from, to] = task.done
    ? (['planned', 'in_progress'] as const)
    : (['in_progress', 'planned'] as const);
  return stepOf(task) === 'baking' && order.status === from ? to : null;
}

interface OrderChange {
  before: OrderHeading;
  after: OrderHeading;
  now: Date;
  titleOf: StepTitle;
}

function movedDueAt(task: Task, { before, after, now }: OrderChange) {
  const days = daysBetween(dayOf(before.dueAt), dayOf(after.dueAt));
  if (days === 0 || task.done || task.dueAt === null) return task.dueAt;
  const step = task.origin === 'generated' && stepOf(task);
  if (step) return stepDueAt(step, after, dayOf(now));
  const day = notBefore(dayOf(now), daysAfter(dayOf(task.dueAt), days));
  return momentOf(day, clockOf(new Date(task.dueAt))).toISOString();
}

/** A task once its order has changed. Null where it goes. */
export function followOrder(task: Task, change: OrderChange): Task | null {
  const { before, after, now, titleOf } = change;
  const dueAt = movedDueAt(task, change);
  const step = stepOf(task);
  if (!step) return { ...task, dueAt };

  const fate = rulesOf(after).tasks;
  if (fate === 'removed' && !task.done) return null;
  const title = task.title.replace(titleOf(step, before), () => titleOf(step, after));
  // An order that was finished or cancelled, and is planned again, has all its work ahead.
  if (rulesOf(before).tasks !== 'open' && canStart(after))
    return { ...task, title, dueAt: stepDueAt(step, after, dayOf(now)), done: false };
  return { ...task, title, dueAt, done: task.done || fate === 'done' };
}
