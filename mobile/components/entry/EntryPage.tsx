import type { Transaction } from "@tracker/core/records/transaction";
import { useNavigation } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type ScrollView, StyleSheet, View } from "react-native";
import type { Editor } from "@/lib/entry/use-editor";
import { SPACE } from "@/lib/theme/tokens";
import { Button } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { EntryFields } from "./EntryFields";
import { settleCostlyPortions } from "./equipment-check";
import { FiledWarning } from "./FiledWarning";
import { SplitRemainder } from "./SplitParts";

interface Props {
  editor: Editor;
  id: string;
  /** Absent while adding. */
  saved?: Transaction;
  title: string;
  actions?: ReactNode;
  onSave: () => Promise<void>;
  onSaveAndAdd?: () => Promise<void>;
  /** Notices, above the fields. */
  children?: ReactNode;
}

/** The frame that adding and editing share. */
export function EntryPage({ editor, id, saved, title, actions, onSave, onSaveAndAdd, children }: Props) {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const isSaving = useRef(false);
  const navigation = useNavigation();
  const { form } = editor;
  const { submitCount } = useFormState({ control: form.control });

  // A text field with an error takes the focus, and so comes into view. The date has no focus to take.
  useEffect(() => {
    if (submitCount > 0 && form.getFieldState("date").invalid) scroller.current?.scrollTo({ y: 0 });
  }, [form, submitCount]);

  // A second tap, during the save or as the screen slides away, would go back twice.
  async function saveOnce(save: () => Promise<void>) {
    if (isSaving.current || !navigation.isFocused()) return;
    isSaving.current = true;
    await settleCostlyPortions(editor)
      .then((isSettled) => (isSettled ? save() : undefined))
      .finally(() => (isSaving.current = false));
  }

  const footer = (
    <>
      <FiledWarning editor={editor} id={id} saved={saved} />
      {editor.partKeys.length > 0 && <SplitRemainder editor={editor} />}
      <View style={styles.buttons}>
        {onSaveAndAdd && (
          <Button
            kind="plain"
            label={t("entry.saveAndAdd")}
            onPress={() => saveOnce(onSaveAndAdd)}
            style={styles.saveAndAdd}
          />
        )}
        <Button label={t("common.save")} onPress={() => saveOnce(onSave)} style={styles.save} />
      </View>
    </>
  );
  return (
    <Screen fullWidth title={title} actions={actions} footer={footer} scrollRef={scroller}>
      {children}
      <EntryFields editor={editor} id={id} saved={saved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", width: "100%", maxWidth: 500, gap: SPACE.sm },
  saveAndAdd: { flexShrink: 1 },
  save: { flexGrow: 1 },
});
