import { t } from 'i18next';
import type { Item } from '@/domain/records';
import { unrecordedOf } from '@/domain/shopping';
import { canStart, isToBeMade } from '@/domain/statuses';
import type { Adjusting } from '@/hooks/mutations/stock';
import { useFetchHolders } from '@/hooks/queries/stock';
import { useFormat } from '@/hooks/useFormat';
import { OrderNames } from '../orders/OrderNames';
import { ask } from '../ui/Dialog';
import { Text } from '../ui/Text';

/** Before a purchase, offers to correct a shelf that past orders have left below zero. */
export function useAskAboutUnrecorded() {
  const format = useFormat();
  const fetchHolders = useFetchHolders();

  /** Null where she backs out. */
  return async (item: Item): Promise<Adjusting | null> => {
    if (item.stock >= 0) return {};
    const holders = await fetchHolders(item.id);
    const toBeMade = holders.filter((order) => isToBeMade(order, new Date()));
    const unrecorded = unrecordedOf(item, toBeMade);
    if (unrecorded === 0) return {};

    const unbaked = holders.filter((order) => canStart(order) && !toBeMade.includes(order));
    const words = { name: item.name, qty: format.stock(-unrecorded, item) };
    return ask<Adjusting>({
      title: t('unrecorded.title', words),
      message: unbaked.length > 0 ? t('unrecorded.unbaked', { count: unbaked.length }) : undefined,
      body: (
        <>
          <OrderNames orders={unbaked} />
          <Text>{t('unrecorded.message', words)}</Text>
        </>
      ),
      choices: [
        { answer: { clearUnrecorded: true }, label: t('unrecorded.clear'), variant: 'primary' },
        { answer: {}, label: t('unrecorded.keep', words), variant: 'outlined' },
      ],
    });
  };
}
