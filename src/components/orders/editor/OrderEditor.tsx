import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { memo, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { OrderDraft } from '@/domain/drafts';
import type { SavedOrder } from '@/domain/orderLife';
import { isQuote, STATUS_RULES } from '@/domain/statuses';
import { useItemsById } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { orderForm, orderValues, type OrderForm } from '@/schemas/forms/order';
import { EditorScreen } from '../../form/EditorScreen';
import { TextField } from '../../form/TextField';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { CostBreakdown } from './CostBreakdown';
import { HistoryNotice } from './HistoryNotice';
import { MaterialLines } from './MaterialLines';
import { OrderDetails, StatusField } from './OrderDetails';
import { PriceBar } from './PriceBar';
import { PriceSection } from './PriceSection';
import { Production } from './Production';
import { QuoteProvider, type OrderFormProps } from './QuoteContext';
import { SameAsLastTime } from './SameAsLastTime';
import { ShareQuote } from './ShareQuote';
import { ShoppingLink, StockPreview } from './StockPreview';
import { TierLines } from './TierLines';
import { useOrderActions } from './useOrderActions';

interface PartProps extends OrderFormProps {
  saved: SavedOrder | null;
}

const CostsAndPrice = memo(function CostsAndPrice({ form, saved }: PartProps) {
  return (
    <>
      <OrderDetails form={form} />
      {saved && <StatusField form={form} saved={saved} />}
      {saved && <HistoryNotice form={form} saved={saved} />}
      <TierLines form={form} />
      {!saved && <SameAsLastTime form={form} />}
      <MaterialLines form={form} />
      <Production form={form} />
      <PriceSection form={form} />
    </>
  );
});

const Outcome = memo(function Outcome() {
  return (
    <>
      <CostBreakdown />
      <StockPreview />
    </>
  );
});

const Remarks = memo(function Remarks({ form, saved }: PartProps) {
  return (
    <>
      {/* A new order is nearly always planned, so its status keeps out of the way. */}
      {!saved && <StatusField form={form} saved={saved} />}
      <TextField multiline control={form.control} name="notes" label={t('field.notes')} />
    </>
  );
});

interface Props {
  start: OrderDraft;
  saved: SavedOrder | null;
  /** The recipes that can no longer be made in the size that was stored. */
  unsized?: string[];
}

type FormProps = PartProps & Pick<Props, 'unsized'> & { schema: OrderForm };

/** Apart from the form's own state and the quote's queries, which a save has no need to redraw. */
const OrderFields = memo(function OrderFields({ form, schema, saved, unsized = [] }: FormProps) {
  const actions = useOrderActions(form, schema, saved);
  const rules = STATUS_RULES[useWatch({ control: form.control, name: 'status' })];
  const wasQuote = saved !== null && isQuote(saved);
  const savedTitle = t(wasQuote ? 'status.quote' : 'order.edit');

  return (
    <EditorScreen
      title={saved ? savedTitle : t('order.new')}
      onCancel={actions.cancel}
      onSave={actions.save}
      saving={actions.saving}
      footer={<PriceBar />}
    >
      {wasQuote && (
        <Button
          variant="primary"
          icon="checkmark"
          label={t('quote.accept')}
          onPress={actions.acceptQuote}
        />
      )}
      {unsized.length > 0 && (
        <Notice meaning="low" text={t('history.unsized', { names: unsized.join(', ') })} />
      )}
      <CostsAndPrice form={form} saved={saved} />
      {rules.showsEarnings && (
        <View style={layout.wrap}>
          <ShareQuote form={form} />
          {!saved && (
            <Button label={t('quote.saveAs')} onPress={actions.saveAsQuote} style={layout.grow} />
          )}
        </View>
      )}
      <Outcome />
      <ShoppingLink onPress={actions.openShopping} />
      <Remarks form={form} saved={saved} />
      <View style={layout.wrap}>
        {rules.tasks === 'open' && (
          <Button
            label={t('order.generateTasks')}
            onPress={actions.generateTasks}
            style={layout.grow}
          />
        )}
        {saved && (
          <Button label={t('order.duplicate')} onPress={actions.duplicate} style={layout.grow} />
        )}
      </View>
      {saved && <Button variant="danger" label={t('action.delete')} onPress={actions.remove} />}
    </EditorScreen>
  );
});

export function OrderEditor({ start, saved, unsized }: Props) {
  const { numberStyle } = useFormat();
  const items = useItemsById();
  const schema = useMemo(() => orderForm(numberStyle, items), [numberStyle, items]);
  const form = useForm({
    resolver: zodResolver(schema, undefined, { mode: 'sync' }),
    defaultValues: orderValues(start, numberStyle),
    mode: 'onChange',
  });
  return (
    <QuoteProvider form={form} saved={saved}>
      <OrderFields {...{ form, schema, saved, unsized }} />
    </QuoteProvider>
  );
}
