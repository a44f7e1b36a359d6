import type { Transaction } from "@tracker/core/records/transaction";
import { type ReactNode, useEffect, useRef } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type ScrollView, StyleSheet, View } from "react-native";
import type { Editor } from "@/lib/entry/use-editor";
import { SPACE } from "@/lib/theme/tokens";
import { Button } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { EntryFields } from "./EntryFields";
import { FiledWarning } from "./FiledWarning";
import { SplitRemainder } from "./SplitParts";

interface Props {
  editor: Editor;
  id: string;
  /** Absent while adding. */
  saved?: Transaction;
  title: string;
  actions?: ReactNode;
  onSave: () => void;
  otherSave?: ReactNode;
  /** Notices, above the fields. */
  children?: ReactNode;
}

/** The frame that adding and editing share. */
export function EntryPage({ editor, id, saved, title, actions, onSave, otherSave, children }: Props) {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const { form } = editor;
  const { submitCount } = useFormState({ control: form.control });

  // A text field with an error takes the focus, and so comes into view. The date has no focus to take.
  useEffect(() => {
    if (submitCount > 0 && form.getFieldState("date").invalid) scroller.current?.scrollTo({ y: 0 });
  }, [form, submitCount]);

  const footer = (
    <>
      <FiledWarning editor={editor} id={id} saved={saved} />
      {editor.partKeys.length > 0 && <SplitRemainder editor={editor} />}
      <View style={styles.buttons}>
        {otherSave && <View style={styles.otherSave}>{otherSave}</View>}
        <Button label={t("common.save")} onPress={onSave} style={styles.save} />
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
  buttons: { flexDirection: "row", gap: SPACE.sm },
  otherSave: { flexShrink: 1 },
  save: { flexGrow: 1 },
});
