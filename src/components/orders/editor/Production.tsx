import { t } from 'i18next';
import { memo } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { EXTRA_KINDS } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { ChoiceField } from '../../form/ChoiceField';
import { NumberField } from '../../form/NumberField';
import { RemoveLine } from '../../form/RemoveLine';
import { TextField } from '../../form/TextField';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useQuote, type OrderFormProps } from './QuoteContext';
import { UsualExtraSwitch } from './UsualExtraSwitch';

interface RowProps extends OrderFormProps {
  index: number;
  remove: (index: number) => void;
}

const ExtraRow = memo(function ExtraRow({ form, index, remove }: RowProps) {
  const { control } = form;
  const { currency } = useFormat().numberStyle;
  const isPercent = useWatch({ control, name: `extras.${index}.kind` }) === 'percent';
  const name = t('order.extraRow', { place: index + 1 });

  function choosePercent(text: string) {
    if (isPercent || !text.includes('%')) return;
    form.setValue(`extras.${index}.kind`, 'percent', { shouldDirty: true });
    void form.trigger(`extras.${index}.value`);
  }

  return (
    <View style={layout.stack}>
      <View style={layout.fields}>
        <TextField
          bare
          control={control}
          name={`extras.${index}.name`}
          label={t('order.extraPurpose', { name })}
          placeholder={t('order.extraExamples')}
          style={layout.fill}
        />
        <RemoveLine name={name} onPress={() => remove(index)} />
      </View>
      <NumberField
        bare
        control={control}
        name={`extras.${index}.value`}
        label={name}
        kind={isPercent ? 'percent' : 'money'}
        onType={choosePercent}
        hint={isPercent ? t('order.percentHint') : undefined}
      >
        <ChoiceField
          bare
          control={control}
          name={`extras.${index}.kind`}
          deps={`extras.${index}.value`}
          label={t('order.extraKind', { name })}
          options={EXTRA_KINDS}
          labelOf={(kind) => (kind === 'percent' ? '%' : currency)}
        />
      </NumberField>
      <UsualExtraSwitch {...{ form, index, name }} />
    </View>
  );
});

function RateRequest() {
  const { lacksRate } = useQuote();
  return lacksRate && <Notice meaning="low" text={t('price.needsRate')} />;
}

export function Production({ form }: OrderFormProps) {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'extras' });
  const field = { control, style: layout.fill };
  return (
    <Section title={t('order.production')}>
      <View style={layout.fields}>
        <NumberField
          {...field}
          name="labourHours"
          kind="hours"
          narrow
          placeholder="0"
          label={t('order.labourHours')}
          suffix={t('order.hours')}
        />
        <NumberField {...field} name="hourlyRate" label={t('order.hourlyRate')} kind="money" />
      </View>
      <RateRequest />
      <Card>
        {fields.map(({ id }, index) => (
          <ExtraRow key={id} {...{ form, index, remove }} />
        ))}
      </Card>
      <Button
        variant="add"
        label={t('order.addExtra')}
        onPress={() => append({ name: '', kind: 'amount', value: '' })}
      />
    </Section>
  );
}
