import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import type { ReactNode, Ref } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";

const SNAP_POINTS = ["88%"];
const SLIDE = { duration: 180 };
/** In a browser, animations and gestures share the thread that draws the rows, and would hold them up. */
const IS_NATIVE = Platform.OS !== "web";

// The library's own handle and background announce themselves to a screen reader as sliders.

function Handle() {
  return <View style={useStyles().handle} />;
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

interface Props {
  /** Stays in view above the scrolling contents. */
  top: ReactNode;
  scrollRef: Ref<BottomSheetScrollViewMethods>;
  onClose: () => void;
  children: ReactNode;
}

/** A tall sheet that closes when it is pulled down. It stands inside an `Overlay`. */
export function SheetFrame({ top, scrollRef, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      snapPoints={SNAP_POINTS}
      topInset={insets.top}
      enableDynamicSizing={false}
      enablePanDownToClose
      enableContentPanningGesture={IS_NATIVE}
      animateOnMount={IS_NATIVE}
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
        <View style={[styles.contents, { paddingBottom: insets.bottom + SPACE.xl }]}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = themedStyles((palette) => ({
  background: { backgroundColor: palette.page, borderTopWidth: 1, borderColor: palette.border, pointerEvents: "none" },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    marginBottom: SPACE.xs,
    backgroundColor: palette.faint,
  },
  top: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  contents: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
}));
