import { useRef, useState } from 'react';
import type { ShoppingLine } from '@/domain/shopping';
import {
  useBuyPacks,
  useUndoPurchase,
  type PacksBought,
  type Receipt,
} from '@/hooks/mutations/stock';
import { reportFailure } from '../form/failure';
import { useAskAboutUnrecorded } from '../inventory/useAskAboutUnrecorded';

/** With a receipt, it has been bought. */
export type BasketLine = ShoppingLine & { receipt?: Receipt };

export type Buy = (line: ShoppingLine, changed?: Pick<PacksBought, 'packs' | 'packPrice'>) => void;

/** What she has ticked since she opened the list. */
export function useBasket(onBought: (line: ShoppingLine) => void) {
  const buyPacks = useBuyPacks();
  const undoPurchase = useUndoPurchase();
  const askAboutUnrecorded = useAskAboutUnrecorded();
  const [bought, setBought] = useState<BasketLine[]>([]);
  const busy = useRef(new Set<string>());

  /** A double tap buys an item once, while quick taps on different items all count. */
  function once({ item }: ShoppingLine, action: () => Promise<unknown>) {
    if (busy.current.has(item.id)) return;
    busy.current.add(item.id);
    action()
      .catch(reportFailure)
      .finally(() => busy.current.delete(item.id));
  }

  const buy: Buy = (line, changed) =>
    once(line, async () => {
      const { item } = line;
      const { packs, packPrice } = changed ?? { packs: line.packs, packPrice: item.packPrice };
      const answer = await askAboutUnrecorded(item);
      if (!answer) return;
      const receipt = await buyPacks.mutateAsync({ itemId: item.id, packs, packPrice, ...answer });
      setBought((lines) => [...lines, { ...line, packs, cost: packs * packPrice, receipt }]);
      onBought(line);
    });

  /** Later purchases of the item go too, latest first, so that its old price comes back. */
  const undo = (line: BasketLine) =>
    once(line, async () => {
      const since = bought
        .slice(bought.indexOf(line))
        .filter(({ item }) => item.id === line.item.id);
      for (const undone of since.reverse()) {
        if (undone.receipt) await undoPurchase.mutateAsync(undone.receipt);
        setBought((lines) => lines.filter((other) => other !== undone));
      }
    });

  return { bought, buy, undo };
}
