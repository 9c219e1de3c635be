import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { isOpen } from '@/domain/planning';
import type { SavedOrder } from '@/domain/quote';
import type { OrderDraft } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { orderForm, orderValues } from '@/schemas/forms/order';
import { EditorScreen } from '../../form/EditorScreen';
import { TextField } from '../../form/TextField';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { CakeLines } from './CakeLines';
import { CostBreakdown } from './CostBreakdown';
import { HistoryNotice } from './HistoryNotice';
import { MaterialLines } from './MaterialLines';
import { OrderDetails, StatusField } from './OrderDetails';
import { PriceBar } from './PriceBar';
import { PriceSection } from './PriceSection';
import { Production } from './Production';
import { QuoteProvider } from './quote';
import { StockPreview } from './StockPreview';
import { useOrderActions } from './useOrderActions';

export function OrderEditor({ start, saved }: { start: OrderDraft; saved: SavedOrder | null }) {
  const { numberStyle } = useFormat();
  const schema = orderForm(numberStyle);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: orderValues(start, numberStyle),
    mode: 'onChange',
  });
  const { control } = form;
  const actions = useOrderActions(form, saved);

  return (
    <QuoteProvider control={control} schema={schema} saved={saved}>
      <EditorScreen
        title={t(saved ? 'order.edit' : 'order.new')}
        onCancel={actions.cancel}
        saving={actions.saving}
        onSave={actions.save}
        footer={<PriceBar saved={saved} />}
      >
        <OrderDetails control={control} />
        {saved && <StatusField control={control} />}
        {saved && <HistoryNotice saved={saved} />}
        <CakeLines control={control} />

        <MaterialLines control={control} />
        <Production control={control} />
        <PriceSection control={control} />
        <CostBreakdown />
        <StockPreview isSaved={saved !== null} />
        {/* A new order is nearly always planned, so its status keeps out of the way. */}
        {!saved && <StatusField control={control} />}
        <TextField multiline control={control} name="notes" label={t('field.notes')} />
        <View style={layout.wrap}>
          {isOpen(start.status) && (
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
    </QuoteProvider>
  );
}
