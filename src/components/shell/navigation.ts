import { router, useNavigation, useNavigationContainerRef, useRoute, type Href } from 'expo-router';
import { useRef } from 'react';
import type { Day } from '@/domain/days';
import type { CakeLine, Item } from '@/domain/records';
import { cakeLine } from '@/schemas/records';

export const NEW = 'new';

type Editor = `${'item' | 'recipe' | 'order' | 'task'}/[id]`;
export type Tab = 'inventory' | 'recipes' | 'orders' | 'tasks' | 'more';

/**
 * Shows a route by its name. router.navigate() parses an address and then waits in a queue, which
 * slows every opening. Free text must still go by address, where it is encoded.
 */
export function useShow() {
  const root = useNavigationContainerRef();
  return (name: Tab | Editor, params?: { id: string; day?: Day; kind?: Item['kind'] }) =>
    root.dispatchSync({ type: 'NAVIGATE', payload: { name, params } });
}

/** Closes this screen, and any that was opened over it while it waited for a save. */
export function useClose(home: Href) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const closed = useRef(false);

  /** `next` takes the screen's place. So does its tab, where it was opened by its address. */
  function close(next?: Href) {
    const { routes = [], index = 0 } = navigation.getState() ?? {};
    const place = routes.findIndex((route) => route.key === key);
    // A screen stays under the finger while it slides away.
    if (closed.current || place < 0) return;
    closed.current = true;

    const successor = next ?? (place === 0 ? home : undefined);
    const count = index - place + (successor ? 0 : 1);
    // router.dismiss() is queued, and the screen would be drawn once more before it closes.
    if (count > 0) navigation.dispatchSync({ type: 'POP', payload: { count } });
    if (successor) router.replace(successor);
  }

  return { close, isClosed: () => closed.current };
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
