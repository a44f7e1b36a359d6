import type { ReactNode, Ref } from "react";
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsWide } from "@/lib/hooks/use-is-wide";
import { goBack } from "@/lib/navigation/destinations";
import { themedStyles } from "@/lib/theme/styles";
import { SIZE, SPACE } from "@/lib/theme/tokens";
import { BottomTabs } from "./BottomTabs";
import { OfflineBar } from "./OfflineBar";
import { ScreenHeader } from "./ScreenHeader";
import { ToastBar } from "./ToastBar";

interface Props {
  title: string;
  /**
   * - `tab`: one of the five tabs.
   * - `more`: opened from More, or from the sidebar. It keeps the tabs in view.
   * - `page`: a form or a detail, over the tabs, with a back arrow.
   * - `alone`: before there are any tabs.
   */
  kind?: "tab" | "more" | "page" | "alone";
  onBack?: () => void;
  actions?: ReactNode;
  /** Stays in view under the contents, and above the keyboard. */
  footer?: ReactNode;
  /** The contents bring their own scrolling list and margins. */
  list?: boolean;
  /** Lets the contents use a wide window, for `TwoColumns`. */
  fullWidth?: boolean;
  refreshControl?: ScrollViewProps["refreshControl"];
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  title,
  kind = "page",
  onBack,
  actions,
  footer,
  list,
  fullWidth,
  refreshControl,
  scrollRef,
  children,
}: Props) {
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const hasTabsBelow = !isWide && (kind === "tab" || kind === "more");
  const hasBack = kind === "page" || (kind === "more" && !isWide);
  const column = [styles.column, fullWidth && styles.fullWidth];
  const clearOfHomeBar = { marginBottom: hasTabsBelow ? 0 : insets.bottom };
  return (
    <View style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader title={title} onBack={onBack ?? (hasBack ? goBack : undefined)} actions={actions} />
        <OfflineBar />
        <View role="main" style={[styles.fill, !footer && clearOfHomeBar]}>
          {list ? (
            <View style={[column, styles.fill]}>{children}</View>
          ) : (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={[column, styles.contents]}
            >
              {children}
            </ScrollView>
          )}
          <ToastBar />
        </View>
        {footer && (
          <View style={styles.footer}>
            <View style={[column, styles.footerContents, clearOfHomeBar]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
      {kind === "more" && <BottomTabs current="/more" />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: SIZE.column + 2 * SPACE.lg, alignSelf: "center" },
  fullWidth: { maxWidth: 1120 },
  // The bottom margin leaves room for a toast.
  contents: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: 72 },
  footer: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.border },
  footerContents: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
