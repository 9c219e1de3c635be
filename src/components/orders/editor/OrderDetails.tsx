import { t } from 'i18next';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { clockOf, dayOf, momentOf } from '@/domain/days';
import type { SavedOrder } from '@/domain/orderLife';
import { ORDER_STATUSES } from '@/domain/records';
import { isQuote } from '@/domain/statuses';
import { ChoiceField } from '../../form/ChoiceField';
import { TextField } from '../../form/TextField';
import { DateInput } from '../../ui/DateInput';
import { FieldFrame } from '../../ui/FieldFrame';
import { layout } from '../../ui/layout';
import type { OrderFormProps } from './QuoteContext';

function DueFields({ form: { control } }: OrderFormProps) {
  const { field } = useController({ control, name: 'dueAt' });
  const day = dayOf(field.value);
  const clock = clockOf(new Date(field.value));
  const set = (moment: Date) => field.onChange(moment.toISOString());
  return (
    <View style={layout.wrap}>
      <FieldFrame label={t('field.dueDate')} style={layout.grow}>
        <DateInput
          mode="date"
          label={t('field.dueDate')}
          value={day}
          onChange={(to) => set(momentOf(to, clock))}
        />
      </FieldFrame>
      <FieldFrame label={t('order.time')} style={layout.grow}>
        <DateInput
          mode="time"
          label={t('order.time')}
          value={clock}
          onChange={(to) => set(momentOf(day, to))}
        />
      </FieldFrame>
    </View>
  );
}

export function StatusField({
  form: { control },
  saved,
}: OrderFormProps & { saved: SavedOrder | null }) {
  // An order becomes a quote only by "Save as quote".
  const statuses = ORDER_STATUSES.filter(
    (status) => !isQuote({ status }) || status === saved?.status,
  );
  return (
    <ChoiceField
      compact
      control={control}
      name="status"
      label={t('order.status')}
      options={statuses}
      labelOf={(status) => t(`status.${status}`)}
    />
  );
}

export function OrderDetails({ form }: OrderFormProps) {
  return (
    <View style={layout.stack}>
      <TextField
        control={form.control}
        name="customerLabel"
        label={t('order.customer')}
        autoCapitalize="words"
      />
      <DueFields form={form} />
    </View>
  );
}
