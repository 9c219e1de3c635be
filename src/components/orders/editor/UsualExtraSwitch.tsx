import { t } from 'i18next';
import isEqual from 'lodash/isEqual';
import { useWatch } from 'react-hook-form';
import { useSaveSettings } from '@/hooks/mutations/settings';
import { useSettings } from '@/hooks/queries/settings';
import { useFormat } from '@/hooks/useFormat';
import { orderFormFields } from '@/schemas/forms/order';
import { useAction } from '../../form/useAction';
import { Switch } from '../../ui/Switch';
import type { OrderFormProps } from './QuoteContext';

/** Makes an extra cost, as it now stands, one that every new order starts with. */
export function UsualExtraSwitch({
  form,
  index,
  name,
}: OrderFormProps & { index: number; name: string }) {
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const run = useAction();
  const row = orderFormFields(useFormat().numberStyle).shape.extras.element;
  const extra = row.safeParse(useWatch({ control: form.control, name: `extras.${index}` })).data;
  if (!extra) return null;

  const others = settings.usualExtras.filter((usual) => usual.name !== extra.name);
  return (
    <Switch
      label={t('order.usualExtra')}
      spoken={`${t('order.usualExtra')}: ${name}`}
      value={settings.usualExtras.some((usual) => isEqual(usual, extra))}
      onChange={(isUsual) =>
        run(() =>
          saveSettings.mutateAsync({
            ...settings,
            usualExtras: isUsual ? [...others, extra] : others,
          }),
        )
      }
    />
  );
}
