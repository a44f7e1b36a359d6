import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, View } from "react-native";
import { themedStyles } from "@/lib/theme/styles";
import { CROWDED_TEXT_SCALE, SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { useDialogs } from "./dialogs";

export function DialogHost({ id }: { id: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const open = useDialogs((state) => (state.hosts.at(-1) === id ? state.open : null));

  useEffect(() => {
    useDialogs.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useDialogs.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  if (!open) return null;
  const { question, settle } = open;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={() => settle(null)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <View style={styles.dialog}>
          <AppText variant="title" role="heading" maxFontSizeMultiplier={CROWDED_TEXT_SCALE}>
            {question.title}
          </AppText>
          {question.message ? <AppText tone="secondary">{question.message}</AppText> : null}
          <View style={styles.answers}>
            {question.answers.map(({ value, label, kind }) => (
              <Button key={label} label={label} kind={kind} onPress={() => settle(value)} />
            ))}
            <Button label={question.cancelLabel ?? t("common.cancel")} kind="plain" onPress={() => settle(null)} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACE.xl },
  dialog: {
    width: "100%",
    maxWidth: 400,
    gap: SPACE.sm,
    padding: 20,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  answers: { gap: SPACE.sm, marginTop: SPACE.sm },
}));
