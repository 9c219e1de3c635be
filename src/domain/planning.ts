import { daysAfter, dayOf, momentOf, spanOf, type Day } from './days';
import { OPEN_STATUSES, type Order, type OrderDraft, type OrderStatus, type Task } from './records';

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

export const blankOrder = (dueAt: Date, hourlyRate: number): OrderDraft => ({
  customerLabel: '',
  dueAt: dueAt.toISOString(),
  status: 'planned',
  cakes: [],
  materials: [],
  labourHours: 0,
  hourlyRate,
  extras: [],
  salePrice: null,
  servings: null,
  notes: '',
});

const DAYS_AHEAD = { shopping: 3, baking: 2, decorating: 1 } as const;

interface TaskPlanInput {
  dueAt: string;
  existing: Task[];
  isShort: boolean;
  now: Date;
}

/**
 * The tasks that an order still lacks, and the open ones left behind it since it was brought
 * forward. Each is dated ahead of the order and never in the past.
 */
export function planTasks({ dueAt, existing, isShort, now }: TaskPlanInput) {
  const today = dayOf(now);
  const dueDay = dayOf(dueAt);
  const isTooLate = (task: Task) =>
    !task.done && task.dueAt !== null && dayOf(task.dueAt) > dueDay && dayOf(task.dueAt) > today;

  const steps = (['shopping', 'baking', 'decorating'] as const).map((category) => {
    const ahead = daysAfter(dueDay, -DAYS_AHEAD[category]);
    const tasks = existing.filter((task) => task.category === category);
    return { category, tasks, dueAt: momentOf(ahead < today ? today : ahead).toISOString() };
  });
  return {
    missing: steps
      .filter(({ category, tasks }) => tasks.length === 0 && (category !== 'shopping' || isShort))
      .map(({ category, dueAt }) => ({ category, dueAt })),
    moved: steps.flatMap(({ tasks, dueAt }) =>
      tasks.filter(isTooLate).map((task) => ({ ...task, dueAt })),
    ),
  };
}
