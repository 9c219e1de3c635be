import { daysAfter, dayOf, momentOf, spanOf, type Day } from './days';
import { OPEN_STATUSES, type Order, type OrderStatus, type Task } from './records';

export const AGENDA_DAYS = 14;

export const agendaSpan = (today: Day) => spanOf(today, daysAfter(today, AGENDA_DAYS));

export const isOpen = (status: OrderStatus) => OPEN_STATUSES.some((open) => open === status);

export const isOrderOverdue = (order: Pick<Order, 'status' | 'dueAt'>, now: Date) =>
  isOpen(order.status) && order.dueAt < now.toISOString();

export const isTaskOverdue = (task: Pick<Task, 'done' | 'dueAt'>, now: Date) =>
  !task.done && task.dueAt !== null && dayOf(task.dueAt) < dayOf(now);

/** Noon on the day (tomorrow if none is given), or the end of today once noon has gone. */
export function defaultDueAt(day: Day | undefined, now: Date): Date {
  const noon = momentOf(day ?? daysAfter(dayOf(now), 1));
  return day === dayOf(now) && noon <= now ? momentOf(day, '23:59') : noon;
}

const DAYS_AHEAD = { shopping: 3, baking: 2, decorating: 1 } as const;

interface TaskPlanInput {
  dueAt: string;
  existing: Pick<Task, 'category'>[];
  isShort: boolean;
  now: Date;
}

/** The tasks that an order still lacks, each dated ahead of it and never in the past. */
export function planTasks({ dueAt, existing, isShort, now }: TaskPlanInput) {
  const today = dayOf(now);
  return (['shopping', 'baking', 'decorating'] as const)
    .filter((category) => category !== 'shopping' || isShort)
    .filter((category) => !existing.some((task) => task.category === category))
    .map((category) => {
      const ahead = daysAfter(dayOf(dueAt), -DAYS_AHEAD[category]);
      return { category, dueAt: momentOf(ahead < today ? today : ahead).toISOString() };
    });
}
