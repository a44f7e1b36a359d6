import type { ReactNode, RefObject } from "react";
import type { ScrollView } from "react-native";
import { themedStyles } from "@/lib/theme/styles";
import { SPACE } from "@/lib/theme/tokens";

export const SHEET_HEIGHT = "88%";

export interface SheetFrameProps {
  /** Stays in view above the scrolling contents. */
  top: ReactNode;
  scrollRef: RefObject<ScrollView | null>;
  onClose: () => void;
  children: ReactNode;
}

export const useSheetStyles = themedStyles((palette) => ({
  background: { backgroundColor: palette.page, borderTopWidth: 1, borderColor: palette.border },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    marginBottom: SPACE.xs,
    backgroundColor: palette.faint,
  },
  withoutHandle: { paddingTop: SPACE.sm },
  top: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  contents: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
}));
