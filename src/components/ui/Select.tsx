import { t } from 'i18next';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from './Button';
import { Chips, type Choices } from './Chips';
import { Icon, type IconName } from './Icon';
import { inputStyles } from './Input';
import { layout } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectBoxProps {
  label: string;
  text: string;
  icon?: IconName;
  invalid?: boolean;
  onPress: () => void;
}

/** Looks like a field and opens something to choose from. */
export function SelectBox({
  label,
  text,
  icon = 'chevron-down',
  invalid,
  onPress,
}: SelectBoxProps) {
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[layout.shrink, inputStyles.box, inputStyles.padded, invalid && inputStyles.invalid]}
    >
      <Text style={layout.grow}>{text}</Text>
      <Icon name={icon} size="small" />
    </Touchable>
  );
}

interface Props<Value> extends Choices<Value> {
  value: Value;
  invalid?: boolean;
  onChange: (option: Value) => void;
}

export function Select<Value extends string>({ invalid, onChange, ...choices }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const { label, labelOf, value } = choices;
  const close = () => setOpen(false);
  return (
    <>
      <SelectBox
        label={label}
        text={labelOf(value)}
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={close}>
          <ScrollView>
            <Chips
              {...choices}
              onChange={(option) => {
                close();
                onChange(option);
              }}
            />
          </ScrollView>
          <Button label={t('action.close')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
