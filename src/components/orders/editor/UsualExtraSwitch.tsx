import { t } from 'i18next';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { ExtraCost } from '@/domain/records';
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
  const isUsual = settings.usualExtras.some((usual) => isEqual(usual, extra));
  // Once she has edited the row, switching it on again replaces what it was before.
  const [lastUsual, setLastUsual] = useState<ExtraCost>();
  if (isUsual && !isEqual(lastUsual, extra)) setLastUsual(extra);
  if (!extra) return null;

  const isReplaced = (usual: ExtraCost) =>
    isEqual(usual, lastUsual) || (usual.name !== '' && usual.name === extra.name);
  const others = settings.usualExtras.filter((usual) => !isReplaced(usual));
  return (
    <Switch
      label={t('order.usualExtra')}
      spoken={`${t('order.usualExtra')}: ${name}`}
      value={isUsual}
      onChange={(isOn) =>
        run(() =>
          saveSettings.mutateAsync({
            ...settings,
            usualExtras: isOn ? [...others, extra] : others,
          }),
        )
      }
    />
  );
}
