import { type ReactNode, useId } from "react";
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { themedStyles } from "@/lib/theme/styles";
import { SIZE } from "@/lib/theme/tokens";
import { DialogHost } from "./DialogHost";
import { useDialogs } from "./dialogs";

interface OverlayProps {
  label: string;
  /** Called for a tap outside, Escape and Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole app while it is mounted. Its children stand at the bottom, clear of the keyboard. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const styles = useStyles();
  const id = useId();
  // In a browser, a modal that another one covers loses its role but stays readable.
  const isCovered = useDialogs(
    ({ hosts, open }) => Platform.OS === "web" && hosts.includes(id) && (hosts.at(-1) !== id || open !== null),
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
          <View style={styles.stage}>{children}</View>
        </KeyboardAvoidingView>
        <DialogHost id={id} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, alignItems: "center", backgroundColor: palette.scrim },
  column: { flex: 1, width: "100%", maxWidth: SIZE.column, pointerEvents: "box-none" },
  stage: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
}));
