import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

/** A local calendar day, written 2027-03-14. Days sort as text. */
export type Day = string;

export const dayOf = (moment: Date | string): Day => lightFormat(new Date(moment), 'yyyy-MM-dd');

export const clockOf = (moment: Date) => lightFormat(moment, 'HH:mm');

/** Noon by default, which no clock change moves into another day. */
export const momentOf = (day: Day, clock = '12:00') => new Date(`${day}T${clock}`);

export const isDay = (text: unknown): text is Day =>
  typeof text === 'string' &&
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) &&
  dayOf(momentOf(text)) === text;

export const daysAfter = (day: Day, count: number) => dayOf(addDays(momentOf(day), count));

export const daysBetween = (from: Day, to: Day) =>
  differenceInCalendarDays(momentOf(to), momentOf(from));

/** The first day of a day's month, or of a month some way from it. */
export const monthOf = (day: Day, monthsOn = 0) =>
  dayOf(addMonths(momentOf(`${day.slice(0, -2)}01`), monthsOn));

export const startOf = (day: Day) => momentOf(day, '00:00').toISOString();

/** The stored moments from the start of one day up to, and not including, another. */
export const spanOf = (first: Day, end: Day) => ({
  from: startOf(first),
  before: startOf(end),
});

export type Span = ReturnType<typeof spanOf>;

export const monthSpan = (day: Day) => spanOf(monthOf(day), monthOf(day, 1));

type Due = { dueAt: string };

export const byDueDate = (a: Due, b: Due) => Number(a.dueAt > b.dueAt) - Number(a.dueAt < b.dueAt);

export const dueWithin =
  ({ from, before }: Span) =>
  ({ dueAt }: Due) =>
    dueAt >= from && dueAt < before;

/** The whole weeks that cover a month. `firstWeekday` is 0 for Sunday. */
export function weeksOf(month: Day, firstWeekday: number): Day[][] {
  const weeks: Day[][] = [];
  const lead = (momentOf(month).getDay() - firstWeekday + 7) % 7;
  const end = monthOf(month, 1);
  for (let first = daysAfter(month, -lead); first < end; first = daysAfter(first, 7)) {
    weeks.push(Array.from({ length: 7 }, (_, index) => daysAfter(first, index)));
  }
  return weeks;
}
