import { t } from 'i18next';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { UnitChoices } from '@/domain/unitChoices';
import { sizeOf, type Measure, type Unit } from '@/domain/units';
import { useFormat } from '@/hooks/useFormat';
import { Button, IconButton } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { layout } from '../ui/layout';
import { SelectBox } from '../ui/Select';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  units: UnitChoices;
  chips?: boolean;
  value: Pick<Measure, 'unit' | 'system'>;
  onChange: (unit: Unit) => void;
}

export function UnitSelect({ label, units, chips, value, onChange }: Props) {
  const { system } = useFormat().numberStyle;
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  const isForeign = sizeOf(value) !== sizeOf({ ...value, system });
  const labelOf = (unit: Unit) =>
    (isForeign && unit === value.unit ? `${t(`measures.${value.system}`)} ` : '') +
    t(`unit.${unit}`);

  function choose(unit: Unit) {
    close();
    onChange(unit);
  }
  const group = { labelOf, value: value.unit, onChange: choose };

  return (
    <>
      {chips ? (
        <View style={[layout.wrap, layout.shrink]}>
          <Chips label={label} options={[...new Set([...units.first, value.unit])]} {...group} />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('field.moreUnits', { name: label })}
            onPress={() => setOpen(true)}
          />
        </View>
      ) : (
        <SelectBox label={label} text={labelOf(value.unit)} onPress={() => setOpen(true)} />
      )}
      {open && (
        <Sheet title={label} onClose={close}>
          <ScrollView contentContainerStyle={layout.stack}>
            <Chips label={label} options={units.first} {...group} />
            {units.others.length > 0 && (
              <>
                <Text variant="small" tone="muted">
                  {t('field.otherUnits')}
                </Text>
                <Chips label={t('field.otherUnits')} options={units.others} {...group} />
              </>
            )}
          </ScrollView>
          <Button label={t('action.close')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
