import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme';
import { Scrim, sheetStyles } from '../ui/Sheet';
import { AdjustForm, type AdjustProps } from './AdjustForm';

export function AdjustSheet(props: AdjustProps) {
  const { onClose } = props;
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <Scrim onPress={onClose} />
      <BottomSheet
        detached
        // Otherwise the sheet is one "slider" to a screen reader, and hides its fields.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        animationConfigs={{ duration: 150 }}
        topInset={top}
        bottomInset={bottom + space.md}
        maxDynamicContentSize={height - top - bottom - space.xl}
        style={[sheetStyles.panel, styles.sheet]}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View role="dialog" aria-modal aria-label={props.item.name} style={sheetStyles.content}>
            <AdjustForm {...props} />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ sheet: { marginHorizontal: space.md, overflow: 'hidden' } });
