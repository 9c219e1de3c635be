import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { dayOf, momentOf } from '@/domain/days';
import type { OrderHeading } from '@/domain/records';
import { useOpenOrders } from '@/hooks/queries/orders';
import { useFormat } from '@/hooks/useFormat';
import { customerName } from '@/i18n/names';
import type { taskForm } from '@/schemas/forms/task';
import type { ControlOf } from '../form/bound';
import { Button, IconButton } from '../ui/Button';
import { DateInput } from '../ui/DateInput';
import { FieldFrame } from '../ui/FieldFrame';
import { layout } from '../ui/layout';
import { Picker } from '../ui/Picker';
import { ReadError } from '../ui/ReadError';
import { SelectBox } from '../ui/Select';

interface Props {
  control: ControlOf<typeof taskForm>;
}

function Clearable(props: { label: string; onClear?: () => void; children: ReactNode }) {
  const { label, onClear, children } = props;
  return (
    <FieldFrame label={label}>
      <View style={layout.row}>
        <View style={layout.fill}>{children}</View>
        {onClear && (
          <IconButton icon="close" label={t('action.clear', { name: label })} onPress={onClear} />
        )}
      </View>
    </FieldFrame>
  );
}

export function TaskDateField({ control }: Props) {
  const { field } = useController({ control, name: 'dueAt' });
  const label = t('field.dueDate');
  return (
    <Clearable label={label} onClear={field.value ? () => field.onChange(null) : undefined}>
      <DateInput
        mode="date"
        label={label}
        value={field.value ? dayOf(field.value) : ''}
        onChange={(day) => field.onChange(momentOf(day).toISOString())}
      />
    </Clearable>
  );
}

function OrderPicker(props: { onPick: (order: OrderHeading) => void; onClose: () => void }) {
  const format = useFormat();
  const query = useOpenOrders();
  const orders = query.data ?? [];
  if (query.error) return <ReadError queries={[query]} />;
  return (
    <Picker
      title={t('picker.order')}
      rows={orders.map((order) => ({ ...order, name: customerName(order) }))}
      figureOf={(order) => format.date(order.dueAt)}
      {...props}
    />
  );
}

interface OrderProps extends Props {
  linked: OrderHeading | null;
  onOpen: (orderId: string) => void;
}

export function TaskOrderField({ control, linked, onOpen }: OrderProps) {
  const format = useFormat();
  const { field } = useController({ control, name: 'orderId' });
  const [order, setOrder] = useState(linked);
  const [picking, setPicking] = useState(false);

  function link(picked: OrderHeading | null) {
    setOrder(picked);
    field.onChange(picked?.id ?? null);
  }

  return (
    <>
      <Clearable label={t('task.order')} onClear={order ? () => link(null) : undefined}>
        <SelectBox
          label={t('task.order')}
          text={order ? format.order(order) : t('task.noOrder')}
          onPress={() => setPicking(true)}
        />
      </Clearable>
      {order && (
        <Button
          icon="calendar-outline"
          label={t('task.openOrder')}
          onPress={() => onOpen(order.id)}
        />
      )}
      {picking && <OrderPicker onPick={link} onClose={() => setPicking(false)} />}
    </>
  );
}
