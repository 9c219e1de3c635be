import { t } from 'i18next';
import { useMemo } from 'react';
import { standingCost } from '@/domain/costing';
import type { SavedOrder } from '@/domain/quote';
import { useCatalog } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { Notice } from '../../ui/Notice';
import { useQuote } from './quote';

/** Says which prices a stored order is costed at. */
export function HistoryNotice({ saved }: { saved: SavedOrder }) {
  const format = useFormat();
  const catalog = useCatalog();
  const { asDelivered } = useQuote();
  const { drift } = useMemo(() => standingCost(saved, catalog), [saved, catalog]);

  if (asDelivered) return <Notice meaning="info" text={t('history.kept')} />;
  if (saved.status === 'delivered') return <Notice meaning="low" text={t('history.recosted')} />;
  if (drift === 0) return null;
  return (
    <Notice
      meaning={drift > 0 ? 'low' : 'info'}
      text={t('history.moved', { drift: format.drift(drift) })}
    />
  );
}
