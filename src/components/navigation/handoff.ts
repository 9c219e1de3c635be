import type { IngredientDraft } from '@/domain/drafts';
import type { Item, Recipe } from '@/domain/records';
import type { Scale } from '@/domain/scaling';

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
export const newRecipeHandoff = handoff<Recipe>();
export const sizedCakeHandoff = handoff<{ recipe: Recipe; scale: Scale }>();
export const pastedLinesHandoff = handoff<IngredientDraft[]>();
