import { createContext, useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { quoteOrder, type Quote, type SavedOrder } from '@/domain/quote';
import { useCatalog } from '@/hooks/queries/catalog';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { readUnfinished, type Gap, type OrderForm, type OrderValues } from '@/schemas/forms/order';
import type { ControlOf } from '../../form/bound';

export interface OrderFormProps {
  control: ControlOf<OrderForm>;
}

/** While it has gaps, its totals are not to be shown. */
export type TypedQuote = Quote & { gaps: Gap[] };

const QuoteContext = createContext<TypedQuote | null>(null);

export const useQuote = () => useRequiredContext(QuoteContext);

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
  return <QuoteContext value={quote}>{children}</QuoteContext>;
}

export const hasGap = ({ gaps }: TypedQuote, field: Gap['field'], index: number) =>
  gaps.some((gap) => gap.field === field && gap.index === index);
