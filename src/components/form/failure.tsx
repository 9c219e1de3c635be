import { t } from 'i18next';
import { InUse, type Usage } from '@/hooks/mutations/items';
import { useFormat } from '@/hooks/useFormat';
import { Refusal } from '@/schemas/refusal';
import { Card } from '../ui/Card';
import { ask } from '../ui/Dialog';
import { Figure } from '../ui/Figure';
import { Text } from '../ui/Text';
import { toast } from '../ui/Toast';

function UsageList({ recipes, orders, moreOrders }: Usage) {
  const format = useFormat();
  return (
    <Card>
      {recipes.map(({ name }, index) => (
        <Figure key={index} label={name} value={t('refusal.recipe')} tone="muted" />
      ))}
      {orders.map((order) => (
        <Figure
          key={order.id}
          label={format.order(order)}
          value={t('refusal.order')}
          tone="muted"
        />
      ))}
      {moreOrders && <Text tone="muted">{t('refusal.moreOrders')}</Text>}
    </Card>
  );
}

export const causeOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

export const explain = (error: unknown) =>
  error instanceof Refusal ? error.message : t('refusal.failed', { cause: causeOf(error) });

export function reportFailure(error: unknown) {
  if (!(error instanceof InUse)) return toast.error(explain(error));
  void ask({
    title: t('refusal.inUse'),
    message: error.message,
    body: <UsageList {...error.usage} />,
    choices: [],
    dismiss: t('action.close'),
  });
}
