import { t } from 'i18next';
import type { SavedOrder } from '@/domain/quote';
import { isStarted, type Holdings } from '@/domain/stock';
import type { Release } from '@/hooks/mutations/orders';
import { useItems } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../../ui/Card';
import { ask } from '../../ui/Dialog';
import { Figure } from '../../ui/Figure';

function Returning({ held }: { held: Holdings }) {
  const format = useFormat();
  const itemList = useItems();
  return (
    <Card>
      {itemList.map(({ id, name, baseUnit }) => {
        const qty = held.get(id);
        return qty ? <Figure key={id} label={name} value={format.change(qty, baseUnit)} /> : null;
      })}
    </Card>
  );
}

/** Asks before an order is cancelled or deleted, and says what returns to stock. */
export function confirmRelease({ held, status }: SavedOrder, action: 'cancel' | 'delete') {
  const mayBeUsed = held.size > 0 && isStarted(status);
  const returns = held.size > 0 ? t('release.returns') : t('release.nothing');
  return ask<Release>({
    title: t(`release.${action}Title`),
    message: mayBeUsed ? t('release.started') : returns,
    body: <Returning held={held} />,
    choices: [
      { answer: {}, label: t(`release.${action}`), variant: 'danger' },
      ...(mayBeUsed
        ? [{ answer: { used: true }, label: t('release.used'), variant: 'danger' } as const]
        : []),
    ],
    dismiss: action === 'cancel' ? t('release.keep') : undefined,
  });
}
