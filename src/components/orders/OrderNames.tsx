import type { OrderHeading } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { customerName } from '@/i18n/names';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';

export function OrderNames({ orders }: { orders: OrderHeading[] }) {
  const format = useFormat();
  return (
    <Card>
      {orders.map((order) => (
        <Figure
          key={order.id}
          label={customerName(order)}
          value={format.date(order.dueAt)}
          tone="muted"
        />
      ))}
    </Card>
  );
}
