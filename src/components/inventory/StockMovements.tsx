import { t } from 'i18next';
import { memo } from 'react';
import type { Item } from '@/domain/records';
import { useMovements } from '@/hooks/queries/stock';
import { useFormat } from '@/hooks/useFormat';
import { customerName } from '@/i18n/names';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { ReadError } from '../ui/ReadError';

export const StockMovements = memo(function StockMovements({ item }: { item: Item }) {
  const format = useFormat();
  const history = useMovements(item.id);
  const movements = history.data?.pages.flatMap((page) => page.movements) ?? [];
  if (movements.length === 0) return <ReadError queries={[history]} />;
  return (
    <Section title={t('item.movements')}>
      <Card testID="item-movements">
        {movements.map(({ id, reason, at, delta, order }) => (
          <Figure
            key={id}
            label={t(`reason.${reason}`)}
            detail={[format.date(at), order && customerName(order)].filter(Boolean).join(' · ')}
            value={format.change(delta, item)}
          />
        ))}
      </Card>
      <ReadError queries={[history]} />
      {history.hasNextPage && (
        <Button
          label={t('item.olderMovements')}
          loading={history.isFetchingNextPage}
          onPress={() => history.fetchNextPage()}
        />
      )}
    </Section>
  );
});
