import { useCallback, useState } from 'react';
import type { PickedDay } from '@/domain/agenda';
import { dayOf, isDay, type Day } from '@/domain/days';
import { useRemember, useRemembered } from './queries/remembered';

/** Turns the calendar to a day. */
export function useShowDay() {
  const remember = useRemember('calendarDay');
  return useCallback((day: Day) => remember(`${day} ${dayOf(new Date())}`), [remember]);
}

/** The calendar's day, which outlives a restart. */
export function usePickedDay() {
  const [day, pickedOn = ''] = useRemembered('calendarDay')?.split(' ') ?? [];
  const [tappedDay, setTappedDay] = useState<Day>();
  const showDay = useShowDay();
  const picked: PickedDay | null = isDay(day) ? { day, pickedOn, tapped: day === tappedDay } : null;

  const tapDay = useCallback(
    (tapped: Day) => {
      setTappedDay(tapped);
      showDay(tapped);
    },
    [setTappedDay, showDay],
  );
  return { picked, tapDay };
}
