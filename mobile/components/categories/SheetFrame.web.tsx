import { ScrollView, View } from "react-native";
import { type SheetFrameProps, SHEET_HEIGHT, useSheetStyles } from "./sheet-look";

/** In a browser the sheet neither slides nor drags, since both would share the thread that draws its rows. */
export function SheetFrame({ top, scrollRef, children }: SheetFrameProps) {
  const styles = useSheetStyles();
  return (
    <View style={[styles.background, styles.withoutHandle, { height: SHEET_HEIGHT }]}>
      <View style={styles.top}>{top}</View>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.contents}>
        {children}
      </ScrollView>
    </View>
  );
}
