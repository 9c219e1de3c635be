import { t } from 'i18next';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { isBehind, standingCost, type SavedOrder } from '@/domain/orderLife';
import { rulesOf } from '@/domain/statuses';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useQuote, type OrderFormProps } from './QuoteContext';

/** Says which recipes and prices a stored order is costed at, and offers today's. */
export function HistoryNotice({ form, saved }: OrderFormProps & { saved: SavedOrder }) {
  const format = useFormat();
  const { kept, order, circumstances } = useQuote();
  const { catalog, now } = circumstances;
  const { field: refresh } = useController({ control: form.control, name: 'refresh' });

  const { drift } = useMemo(() => standingCost(saved, catalog, now), [saved, catalog, now]);
  const isFixed = kept.quantities && rulesOf(order).isOpen;
  const canRefresh = useMemo(
    () => isFixed && isBehind(saved, catalog, now),
    [isFixed, saved, catalog, now],
  );

  if (!rulesOf(order).showsEarnings) return null;
  if (refresh.value) return <Notice meaning="info" text={t('history.refreshed')} />;

  const notes = [
    kept.quantities && t(kept.prices ? 'history.started' : 'history.pastDay'),
    !kept.prices && !rulesOf(saved).followsPrices && t('history.refreshed'),
    drift !== 0 && t('history.moved', { drift: format.drift(drift) }),
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <View style={layout.stack}>
      <Notice meaning={drift > 0 ? 'low' : 'info'} text={notes.join(' ')} />
      {canRefresh && (
        <Button
          icon="refresh"
          label={t('history.refresh')}
          onPress={() => refresh.onChange('all')}
        />
      )}
    </View>
  );
}
