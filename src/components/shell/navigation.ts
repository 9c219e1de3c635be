import { router, type Href } from 'expo-router';
import type { CakeLine, Item } from '@/domain/records';
import { cakeLine } from '@/schemas/records';

export const NEW = 'new';

/** A screen opened by its address has nothing beneath it, so it gives way to its tab. */
export function goBack(home: Href) {
  if (router.canGoBack()) router.back();
  else router.replace(home);
}

/** Lets a screen hand a result to the form beneath it, which stays as typed meanwhile. */
function handoff<Result>() {
  let waiting: { ticket: string; take: (result: Result) => void } | undefined;
  let issued = 0;
  return {
    /** Returns the ticket to pass in the address. */
    expect(take: (result: Result) => void) {
      waiting = { ticket: String(++issued), take };
      return waiting.ticket;
    },
    /** Undefined where no form waits, as after a reload. */
    taker: (ticket?: string) => (waiting && waiting.ticket === ticket ? waiting.take : undefined),
  };
}

export type PickedItem = Pick<Item, 'id' | 'baseUnit'>;

export const newItemHandoff = handoff<PickedItem>();
export const newRecipeHandoff = handoff<string>();
export const sizedCakeHandoff = handoff<CakeLine>();

export const cakeParam = (cake: CakeLine) => JSON.stringify(cake);

export function readCakeParam(param?: string): CakeLine | undefined {
  try {
    return param ? cakeLine.parse(JSON.parse(param)) : undefined;
  } catch {
    return undefined;
  }
}

export const newOrderWith = (cake: CakeLine): Href => ({
  pathname: '/order/new',
  params: { cake: cakeParam(cake) },
});

export const calculatorFor = (cake: CakeLine, ticket?: string): Href => ({
  pathname: '/scale',
  params: { cake: cakeParam(cake), ticket },
});
