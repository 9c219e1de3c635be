import { StyleSheet, View } from 'react-native';
import { iconSizes, space, TOUCH } from '@/theme';
import { Figure } from '../ui/Figure';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  value?: string;
  onPress: () => void;
}

export function MenuRow({ icon, label, detail, value, onPress }: Props) {
  return (
    <>
      <Touchable
        aria-label={value ? `${label}: ${value}` : label}
        onPress={onPress}
        style={[layout.row, styles.row]}
      >
        <Icon name={icon} />
        <View style={layout.fill}>
          <Figure label={label} value={value ?? ''} tone="muted" />
        </View>
        <Icon name="chevron-forward" size="small" tone="muted" />
      </Touchable>
      {detail && (
        <Text variant="caption" tone="muted" style={styles.detail}>
          {detail}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, marginVertical: -space.sm },
  detail: { marginLeft: iconSizes.usual + space.sm, pointerEvents: 'none' },
});
