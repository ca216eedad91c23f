import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { closeSheet } from '../../data/sheets';
import { AboveKeyboard } from '../../device/frame';
import { usePalette } from '../../theme/usePalette';

const RISE = { duration: 200 };
// Sideways drags belong to the calendar.
const DRAG_SLOP: [number, number] = [-10, 10];

// The library's own handle and background claim to be sliders.
const Handle = () => <View style={[styles.handle, { backgroundColor: usePalette().edge }]} />;

const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, styles.background, { backgroundColor: usePalette().card }]} />
);

export function RisingSheet({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <AboveKeyboard style={styles.room}>
      <View testID="sheet-room" style={styles.room}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          activeOffsetY={DRAG_SLOP}
          failOffsetX={DRAG_SLOP}
          animationConfigs={RISE}
          topInset={insets.top + 32}
          handleComponent={Handle}
          backgroundComponent={Background}
          onClose={closeSheet}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom + 8 }}
          >
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, width: '100%', maxWidth: 520, alignSelf: 'center', pointerEvents: 'box-none' },
  handle: { alignSelf: 'center', width: 36, height: 4, marginVertical: 8, borderRadius: 2 },
  background: { borderTopLeftRadius: 18, borderTopRightRadius: 18 },
});
