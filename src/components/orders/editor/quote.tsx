import { createContext, use, useDeferredValue, useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { quoteOrder, type Quote, type SavedOrder } from '@/domain/quote';
import { useTrailing } from '@/hooks/afterPaint';
import { provided } from '@/hooks/bakery';
import { useCatalog } from '@/hooks/catalog';
import { readUnfinished, type Gap, type OrderForm, type OrderValues } from '@/schemas/forms/order';
import type { ControlOf } from '../../form/bound';

export interface OrderFormProps {
  control: ControlOf<OrderForm>;
}

/** While it has gaps, a quote's totals are not to be shown. */
export type TypedQuote = Quote & { gaps: Gap[] };

const TypedOrder = createContext<ReturnType<typeof readUnfinished> | null>(null);
const TrailingQuote = createContext<TypedQuote | null>(null);

/** The order as of the last keystroke, for the price bar's figures. */
export const useTypedOrder = () => provided(use(TypedOrder));

/** Every figure, a paint later, so that the details never hold up typing. */
export const useQuote = () => provided(use(TrailingQuote));

const outlineOf = ({ cakes, materials }: OrderValues) =>
  JSON.stringify([cakes.map(({ recipeId, size }) => [recipeId, size]), materials.length]);

interface Props extends OrderFormProps {
  schema: OrderForm;
  saved: SavedOrder | null;
  children: ReactNode;
}

export function QuoteProvider({ control, schema, saved, children }: Props) {
  const catalog = useCatalog();
  const values = useWatch({ control }) as OrderValues;
  const typed = useMemo(
    () => ({ ...readUnfinished(schema, values), outline: outlineOf(values) }),
    [schema, values],
  );

  // Lines find their figures by place, so a line added, removed or resized does not wait.
  const trailing = useTrailing(typed);
  const { order, gaps } = useDeferredValue(trailing.outline === typed.outline ? trailing : typed);
  const quote = useMemo(
    () => ({ ...quoteOrder(order, saved, catalog), gaps }),
    [order, gaps, saved, catalog],
  );

  return (
    <TypedOrder value={typed}>
      <TrailingQuote value={quote}>{children}</TrailingQuote>
    </TypedOrder>
  );
}

export const hasGap = ({ gaps }: TypedQuote, field: Gap['field'], index = 0) =>
  gaps.some((gap) => gap.field === field && gap.index === index);
