import type { Href } from 'expo-router';
import type { CakeLine } from '@/domain/records';
import { cakeLine } from '@/schemas/drafts';

/** The id in the address of a record that is not saved yet. */
export const NEW = 'new';

export function readCakeParam(param?: string): CakeLine | undefined {
  try {
    return param ? cakeLine.parse(JSON.parse(param)) : undefined;
  } catch {
    return undefined;
  }
}

export const newOrderWith = (cake: CakeLine): Href => ({
  pathname: '/order/new',
  params: { cake: JSON.stringify(cake) },
});

/**
 * `ticket` hands the size back to an order, and `ofTier` says that more than this cake takes it.
 * `from` is the recipe that Cancel returns to.
 */
export const calculatorFor = (
  cake: CakeLine,
  back: { ticket: string; ofTier?: string } | { from: string },
): Href => ({
  pathname: '/scale',
  params: { cake: JSON.stringify(cake), ...back },
});
