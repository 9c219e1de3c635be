import type { Order } from '@/domain/records';
import type { DecimalMark } from '@/domain/typedNumbers';
import type { MeasureSystem } from '@/domain/units';
import { setNumberLocale } from '..';
import { customerName } from '../names';
import { dateFormats } from './dates';
import { numberFormats } from './numbers';
import { quantityFormats } from './quantities';
import { sizeFormats } from './sizes';

export { NO_FIGURE } from './numbers';

interface Conventions {
  tag: string;
  mark: DecimalMark;
  firstWeekday: number;
  uses24Hours: boolean | undefined;
  currency: string;
  system: MeasureSystem;
}

/** Every figure and date on screen, in the phone's locale and the baker's currency. */
export function createFormat({
  tag,
  mark,
  firstWeekday,
  uses24Hours,
  currency,
  system,
}: Conventions) {
  setNumberLocale(tag);
  const numbers = numberFormats(tag, currency);
  const dates = dateFormats(tag, uses24Hours);
  return {
    numberStyle: { mark, currency, system },
    firstWeekday,
    uses24Hours,
    ...numbers,
    ...dates,
    ...quantityFormats(numbers, mark),
    ...sizeFormats(numbers),
    order: (order: Pick<Order, 'customerLabel' | 'dueAt'>) =>
      `${customerName(order)}, ${dates.date(order.dueAt)}`,
  };
}

export type Format = ReturnType<typeof createFormat>;
