import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH } from '@/theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  open: boolean;
  onToggle: (open: boolean) => void;
  children?: ReactNode;
}

/** A row of a card that opens on a tap. */
export function Disclosure({ label, open, onToggle, children }: Props) {
  return (
    <View style={layout.stack}>
      <Touchable
        aria-label={label}
        aria-expanded={open}
        onPress={() => onToggle(!open)}
        style={[layout.row, styles.head]}
      >
        <Text variant="small" style={layout.fill}>
          {label}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {open && children}
    </View>
  );
}

const styles = StyleSheet.create({ head: { minHeight: TOUCH, marginVertical: -space.sm } });
