import { t } from 'i18next';
import type { OrderDraft } from '@/domain/drafts';
import { isReactivated, type OrderChoices, type SavedOrder } from '@/domain/orderLife';
import { canStart, isCancelled, isQuote, isWaiting } from '@/domain/statuses';
import type { Holdings } from '@/domain/stock';
import { useItems } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../../ui/Card';
import { ask } from '../../ui/Dialog';
import { Figure } from '../../ui/Figure';

function Returning({ holdings }: { holdings: Holdings }) {
  const format = useFormat();
  return (
    <Card>
      {useItems().map((item) => {
        const qty = holdings.get(item.id);
        return qty ? (
          <Figure key={item.id} label={item.name} value={format.change(qty, item)} />
        ) : null;
      })}
    </Card>
  );
}

/** Asks before an order is cancelled or deleted, and says what returns to stock. */
export function confirmRelease({ holdings }: SavedOrder, action: 'cancel' | 'delete') {
  const holds = holdings.size > 0;
  return ask<OrderChoices>({
    title: t(`release.${action}Title`),
    message: `${t(`release.${action}Tasks`)} ${t(holds ? 'release.returns' : 'release.nothing')}`,
    body: <Returning holdings={holdings} />,
    choices: [
      { answer: {}, label: t(`release.${action}`), variant: 'danger' },
      ...(holds
        ? [{ answer: { used: true }, label: t('release.used'), variant: 'outlined' } as const]
        : []),
    ],
    dismiss: action === 'cancel' ? t('release.keep') : undefined,
  });
}

const askIfBakedAgain = () =>
  ask<OrderChoices>({
    title: t('reactivate.title'),
    message: t('reactivate.message'),
    choices: [
      { answer: {}, label: t('reactivate.again'), variant: 'primary' },
      { answer: { alreadyBaked: true }, label: t('reactivate.baked'), variant: 'outlined' },
    ],
  });

const confirmPastDay = () =>
  ask<OrderChoices>({
    title: t('quote.lateTitle'),
    message: t('quote.late'),
    choices: [{ answer: {}, label: t('quote.keepDate'), variant: 'outlined' }],
    dismiss: t('quote.changeDate'),
  });

/** Asks what a change of status needs to know. Null where she backs out. */
export async function askAboutChange(
  saved: SavedOrder | null,
  draft: OrderDraft,
): Promise<OrderChoices | null> {
  if (!saved) return {};
  if (isCancelled(draft) && !isCancelled(saved)) return confirmRelease(saved, 'cancel');
  if (isQuote(saved) && canStart(draft) && !isWaiting(draft, new Date())) return confirmPastDay();
  return isReactivated(saved, draft) && saved.writtenOff.size > 0 ? askIfBakedAgain() : {};
}
