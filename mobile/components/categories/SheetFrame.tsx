import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SHEET_HEIGHT, type SheetFrameProps, useSheetStyles } from "./sheet-look";

const SNAP_POINTS = [SHEET_HEIGHT];
const SLIDE = { duration: 180 };

// The library's own handle and background announce themselves to a screen reader as sliders.

function Handle() {
  return <View style={useSheetStyles().handle} />;
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useSheetStyles().background, { pointerEvents: "none" }]} />;
}

/** A tall sheet that closes when it is pulled down. It stands inside an `Overlay`. */
export function SheetFrame({ top, scrollRef, onClose, children }: SheetFrameProps) {
  const styles = useSheetStyles();
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      snapPoints={SNAP_POINTS}
      topInset={insets.top}
      enableDynamicSizing={false}
      enablePanDownToClose
      animationConfigs={SLIDE}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={Handle}
      backgroundComponent={Background}
      onClose={onClose}
    >
      <View style={styles.top}>{top}</View>
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View style={[styles.contents, { marginBottom: insets.bottom }]}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
