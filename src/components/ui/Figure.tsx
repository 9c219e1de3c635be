import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/theme';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string | null;
  value: string;
  tone?: Tone;
  size?: 'small' | 'body' | 'strong';
  swatch?: string;
  testID?: string;
}

/** A named figure: words on the left and the amount on the right, or beneath where it is long. */
export const Figure = memo(function Figure(props: Props) {
  const { label, detail, value, tone, size = 'body', swatch, testID } = props;
  return (
    <View style={styles.line}>
      {swatch && <View style={[styles.swatch, { backgroundColor: swatch }]} />}
      {detail ? (
        <View style={layout.words}>
          <Text variant={size}>{label}</Text>
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        </View>
      ) : (
        <Text variant={size} style={layout.words}>
          {label}
        </Text>
      )}
      <Text variant={size} tone={tone} testID={testID} style={styles.value}>
        {value}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: space.sm },
  value: { marginLeft: 'auto', maxWidth: '100%', textAlign: 'right' },
  swatch: { width: 10, height: 10, borderRadius: 5, alignSelf: 'center' },
});
