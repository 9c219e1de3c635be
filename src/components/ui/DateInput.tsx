import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { t } from 'i18next';
import { useState } from 'react';
import { Platform } from 'react-native';
import { clockOf, dayOf, momentOf } from '@/domain/days';
import { useFormat } from '@/hooks/useFormat';
import { Button } from './Button';
import { SelectBox } from './Select';
import { Sheet } from './Sheet';

export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** A day (2027-03-14) or a clock time (18:30); empty for none. */
  value: string;
  onChange: (value: string) => void;
}

export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  const format = useFormat();
  const [open, setOpen] = useState(false);

  const isDate = mode === 'date';
  const today = dayOf(new Date());
  const moment = isDate ? momentOf(value || today) : momentOf(today, value);
  const pick = (picked: Date) => onChange(isDate ? dayOf(picked) : clockOf(picked));
  const picker = { mode, value: moment, onValueChange: (_: unknown, picked: Date) => pick(picked) };

  function show() {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...picker, is24Hour: format.uses24Hours });
    } else {
      setOpen(true);
    }
  }

  // The wheel reports only changes, so accepting the day that it opened on needs saying.
  function accept() {
    if (!value) pick(moment);
    setOpen(false);
  }

  return (
    <>
      <SelectBox
        label={label}
        text={value ? format[mode](moment) : t('task.noDate')}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        onPress={show}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker {...picker} display="spinner" themeVariant="light" />
          <Button variant="primary" label={t('action.done')} onPress={accept} />
        </Sheet>
      )}
    </>
  );
}
