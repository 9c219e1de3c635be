import { useEffect, useEffectEvent } from 'react';
import type { OrderDraft, RecipeDraft, TaskDraft } from '@/domain/drafts';
import type { Item } from '@/domain/records';

/** Lets a list hear what an editor has saved, so that its filter does not hide it. */
function justSaved<Saved>() {
  const listeners = new Set<(saved: Saved) => void>();
  return {
    announce: (saved: Saved) => listeners.forEach((listener) => listener(saved)),
    useListener(listener: (saved: Saved) => void) {
      const onSaved = useEffectEvent(listener);
      useEffect(() => {
        const hear = (saved: Saved) => onSaved(saved);
        listeners.add(hear);
        return () => void listeners.delete(hear);
      }, []);
    },
  };
}

export const { announce: announceItem, useListener: useOnItemSaved } = justSaved<Item['id']>();
export const { announce: announceRecipe, useListener: useOnRecipeSaved } = justSaved<RecipeDraft>();
export const { announce: announceTask, useListener: useOnTaskSaved } = justSaved<TaskDraft>();
export const { announce: announceNewOrder, useListener: useOnNewOrder } = justSaved<OrderDraft>();
