import { createContext, useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Circumstances, SavedOrder } from '@/domain/orderLife';
import { quoteOrder, type Quote } from '@/domain/quote';
import type { Settings } from '@/domain/records';
import { useCatalog } from '@/hooks/queries/catalog';
import { useSettings } from '@/hooks/queries/settings';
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
  settings: Settings;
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

type Given = Pick<TypedQuote, 'otherOrders' | 'settings'> & Pick<Circumstances, 'now'>;

/** Apart from the other queries, so that a keystroke does not ask for them again. */
function TypedQuoteProvider(props: Props & Given) {
  const { form, saved, children, now, settings, otherOrders } = props;
  const { numberStyle } = useFormat();
  const values = useWatch({ control: form.control }) as OrderValues;
  // Read with the values: a line can name a recipe or an item that was made a moment ago.
  const catalog = useCatalog();

  const quote = useMemo((): TypedQuote => {
    const { order, gaps } = readUnfinished(values, numberStyle, catalog.items);
    const circumstances = { saved, catalog, now, choices: { refresh: values.refresh } };
    const figures = quoteOrder(order, { ...circumstances, toBeMade: otherOrders.data ?? [] });
    return { ...figures, gaps, circumstances, settings, otherOrders };
  }, [values, numberStyle, saved, catalog, now, settings, otherOrders]);

  return <QuoteContext value={quote}>{children}</QuoteContext>;
}

export function QuoteProvider(props: Props) {
  const { data, error, refetch } = useToBeMade();
  const otherOrders = useMemo(() => ({ data, error, refetch }), [data, error, refetch]);
  const given = { settings: useSettings(), now: useToday(), otherOrders };
  return <TypedQuoteProvider {...props} {...given} />;
}

export const hasGap = ({ gaps }: Pick<TypedQuote, 'gaps'>, field: Gap['field'], index?: number) =>
  gaps.some((gap) => gap.field === field && gap.index === (index ?? gap.index));
