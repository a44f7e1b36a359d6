import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/lib/theme/styles";
import { CROWDED_TEXT_SCALE, SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A short form or menu over the screen, as tall as its contents. */
export function Panel({ title, onClose, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.panel, { marginTop: insets.top + SPACE.xl, paddingBottom: insets.bottom }]}>
        <View style={styles.heading}>
          <AppText variant="title" role="heading" maxFontSizeMultiplier={CROWDED_TEXT_SCALE}>
            {title}
          </AppText>
          <IconButton label={t("common.close")} icon="close" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
        {footer && <View style={styles.body}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: { flexShrink: 1, backgroundColor: palette.page, borderTopWidth: 1, borderColor: palette.border },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: SPACE.sm,
    paddingLeft: SPACE.lg,
  },
  body: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
}));
