import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH } from '@/theme';
import { cardRow, type Place } from './cardRow';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface Props extends Place {
  /** The checkbox's name. */
  label: string;
  /** The name of the words, where they do something other than open the row. */
  spoken?: string;
  checked: boolean;
  onToggle: () => void;
  onPress: () => void;
  testID: string;
  children: ReactNode;
}

/** A row of a checklist: words that open it on the left, and its box on the right. */
export function CheckRow({
  label,
  spoken,
  checked,
  onToggle,
  onPress,
  testID,
  children,
  ...place
}: Props) {
  return (
    <View style={[cardRow(place), layout.abreast]} testID={testID}>
      <Touchable
        aria-label={spoken}
        onPress={onPress}
        style={[layout.fill, layout.row, checkStyles.words]}
      >
        {children}
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        aria-label={label}
        onPress={onToggle}
        style={checkStyles.box}
      >
        <Icon name={checked ? 'checkbox' : 'square-outline'} size="large" />
      </Touchable>
    </View>
  );
}

export const checkStyles = StyleSheet.create({
  words: { paddingLeft: space.md, paddingVertical: space.sm + space.xs },
  struck: { textDecorationLine: 'line-through' },
  box: { width: TOUCH + space.md, alignItems: 'center', justifyContent: 'center' },
});
