import { createContext, useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Circumstances, SavedOrder } from '@/domain/orderLife';
import { quoteOrder, type Quote } from '@/domain/quote';
import { useCatalog } from '@/hooks/queries/catalog';
import { useToBeMade } from '@/hooks/queries/stock';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { readUnfinished, type Gap, type OrderForm, type OrderValues } from '@/schemas/forms/order';
import type { FormOf } from '../../form/bound';

export interface OrderFormProps {
  form: FormOf<OrderForm>;
}

export interface TypedQuote extends Quote {
  /** While there are any, the totals are not to be shown. */
  gaps: Gap[];
  circumstances: Circumstances;
  /** The other orders, without which the stock effect is not known yet. */
  otherOrders: Pick<ReturnType<typeof useToBeMade>, 'data' | 'error' | 'refetch'>;
}

const QuoteContext = createContext<TypedQuote | null>(null);

/** Every figure of the order, as of the last keystroke. */
export const useQuote = () => useRequiredContext(QuoteContext);

interface Props extends OrderFormProps {
  saved: SavedOrder | null;
  children: ReactNode;
}

export function QuoteProvider({ form, saved, children }: Props) {
  const { numberStyle } = useFormat();
  const catalog = useCatalog();
  const now = useToday();
  const values = useWatch({ control: form.control }) as OrderValues;
  const { data: toBeMade, error, refetch } = useToBeMade();

  const quote = useMemo((): TypedQuote => {
    const { order, gaps } = readUnfinished(values, numberStyle, catalog.items);
    const circumstances = { saved, catalog, now, choices: { refresh: values.refresh } };
    return {
      ...quoteOrder(order, { ...circumstances, toBeMade: toBeMade ?? [] }),
      gaps,
      circumstances,
      otherOrders: { data: toBeMade, error, refetch },
    };
  }, [values, numberStyle, saved, catalog, now, toBeMade, error, refetch]);

  return <QuoteContext value={quote}>{children}</QuoteContext>;
}

export const hasGap = ({ gaps }: Pick<TypedQuote, 'gaps'>, field: Gap['field'], index?: number) =>
  gaps.some((gap) => gap.field === field && gap.index === (index ?? gap.index));
