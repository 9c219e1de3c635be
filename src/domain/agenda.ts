import { daysAfter, dayOf, momentOf, spanOf, type Day } from './days';

export const AGENDA_DAYS = 14;

export const agendaSpan = (today: Day) => spanOf(today, daysAfter(today, AGENDA_DAYS));

/** Noon on the day (tomorrow if none is given), or the end of today once noon has gone. */
export function defaultDueAt(day: Day | undefined, now: Date): Date {
  const noon = momentOf(day ?? daysAfter(dayOf(now), 1));
  return day === dayOf(now) && noon <= now ? momentOf(day, '23:59') : noon;
}

export interface PickedDay {
  day: Day;
  pickedOn: Day;
  /** By a tap since the app was opened, rather than by saving an order. */
  tapped: boolean;
}

/** The day that the calendar shows. One in the past lasts only for the day that it was picked on. */
export const shownDay = (picked: PickedDay | null, today: Day) =>
  picked && (picked.day >= today || picked.pickedOn === today) ? picked.day : today;

/** The day that + starts an order on. It is in the past only if she has just tapped it. */
export function dayForNewOrder(picked: PickedDay | null, today: Day) {
  const day = shownDay(picked, today);
  return day >= today || picked?.tapped ? day : today;
}
