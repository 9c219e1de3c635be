import { createContext, use, useDeferredValue, useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { quoteOrder, type Quote, type SavedOrder } from '@/domain/quote';
import { provided } from '@/hooks/bakery';
import { useCatalog } from '@/hooks/catalog';
import { readUnfinished, type Gap, type OrderForm, type OrderValues } from '@/schemas/forms/order';
import type { ControlOf } from '../../form/bound';

export interface OrderFormProps {
  control: ControlOf<OrderForm>;
}

/** While it has gaps, a quote's totals are not to be shown. */
export type TypedQuote = Quote & { gaps: Gap[] };

const LiveQuote = createContext<TypedQuote | null>(null);
const SettledQuote = createContext<TypedQuote | null>(null);

/** Follows each keystroke in the same frame. For the price bar alone. */
export const useLiveQuote = () => provided(use(LiveQuote));

/** Follows a moment later, so that the details never hold up typing. */
export const useQuote = () => provided(use(SettledQuote));

interface Props extends OrderFormProps {
  schema: OrderForm;
  saved: SavedOrder | null;
  children: ReactNode;
}

export function QuoteProvider({ control, schema, saved, children }: Props) {
  const catalog = useCatalog();
  const values = useWatch({ control }) as OrderValues;
  const quote = useMemo(() => {
    const { order, gaps } = readUnfinished(schema, values);
    return { ...quoteOrder(order, saved, catalog), gaps };
  }, [schema, values, saved, catalog]);

  return (
    <LiveQuote value={quote}>
      <SettledQuote value={useDeferredValue(quote)}>{children}</SettledQuote>
    </LiveQuote>
  );
}

export const hasGap = ({ gaps }: TypedQuote, field: Gap['field'], index = 0) =>
  gaps.some((gap) => gap.field === field && gap.index === index);
