import { createContext, useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { costOrder, type Costing } from '@/domain/costing';
import { quoteOrder, type Quote, type SavedOrder } from '@/domain/quote';
import { useTrailing } from '@/hooks/afterPaint';
import { useCatalog } from '@/hooks/catalog';
import { useProvided } from '@/hooks/provided';
import { readUnfinished, type Gap, type OrderForm, type OrderValues } from '@/schemas/forms/order';
import type { ControlOf } from '../../form/bound';

export interface OrderFormProps {
  control: ControlOf<OrderForm>;
}

/** While it has gaps, its totals are not to be shown. */
type TypedCosts = Costing & ReturnType<typeof readUnfinished>;

export type TypedQuote = Quote & Pick<TypedCosts, 'gaps'>;

const LiveCosts = createContext<TypedCosts | null>(null);
const LineCosts = createContext<TypedCosts | null>(null);
const TrailingQuote = createContext<TypedQuote | null>(null);

/** The costs as of the last keystroke, for the price bar. */
export const useLiveCosts = () => useProvided(LiveCosts);

/** The costs a paint later, but always with the form's lines in their places. */
export const useLineCosts = () => useProvided(LineCosts);

/** Every figure, a paint later, so that the details never hold up typing. */
export const useQuote = () => useProvided(TrailingQuote);

const outlineOf = ({ cakes, materials }: OrderValues) =>
  JSON.stringify([
    cakes.map(({ recipeId, size }) => [recipeId, size]),
    materials.map(({ itemId }) => itemId),
  ]);

interface Props extends OrderFormProps {
  schema: OrderForm;
  saved: SavedOrder | null;
  children: ReactNode;
}

export function QuoteProvider({ control, schema, saved, children }: Props) {
  const catalog = useCatalog();
  const values = useWatch({ control }) as OrderValues;
  const live = useMemo(() => {
    const typed = readUnfinished(schema, values);
    return { ...typed, ...costOrder(typed.order, saved, catalog), outline: outlineOf(values) };
  }, [schema, values, saved, catalog]);

  const trailing = useTrailing(live);
  const quote = useMemo(
    () => ({ ...quoteOrder(trailing.order, saved, catalog), gaps: trailing.gaps }),
    [trailing, saved, catalog],
  );

  return (
    <LiveCosts value={live}>
      <LineCosts value={trailing.outline === live.outline ? trailing : live}>
        <TrailingQuote value={quote}>{children}</TrailingQuote>
      </LineCosts>
    </LiveCosts>
  );
}

export const hasGap = ({ gaps }: TypedCosts, field: Gap['field'], index: number) =>
  gaps.some((gap) => gap.field === field && gap.index === index);
