import { t } from 'i18next';
import { memo } from 'react';
import type { Item } from '@/domain/records';
import { addStock } from '@/domain/stock';
import { useStockHistory } from '@/hooks/queries/stock';
import { useFormat } from '@/hooks/useFormat';
import { Card, Section } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Notice } from '../ui/Notice';
import { ReadError } from '../ui/ReadError';

/** Planned orders take stock when saved, so the shelf holds more than the figure says. */
export function PlannedShare({ item }: { item: Item }) {
  const format = useFormat();
  const taken = useStockHistory(item.id).data?.takenByPlanned;
  if (!taken) return null;
  const shelf = addStock(item.stock, taken);
  const text = t(shelf < 0 ? 'item.plannedShareShort' : 'item.plannedShare', {
    taken: format.stock(taken, item.baseUnit),
    shelf: format.stock(shelf, item.baseUnit),
  });
  return <Notice meaning="info" text={text} />;
}

export const StockMovements = memo(function StockMovements({ item }: { item: Item }) {
  const format = useFormat();
  const history = useStockHistory(item.id);
  if (!history.data?.movements.length) return <ReadError queries={[history]} />;
  return (
    <Section title={t('item.movements')}>
      <Card testID="item-movements">
        {history.data.movements.map(({ id, reason, at, delta, order }) => (
          <Figure
            key={id}
            label={t(`reason.${reason}`)}
            detail={[format.date(at), order && format.customer(order)].filter(Boolean).join(' · ')}
            value={format.change(delta, item.baseUnit)}
          />
        ))}
      </Card>
    </Section>
  );
});
