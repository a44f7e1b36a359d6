import { mayRepeat } from "@tracker/core/entry/changes";
import { startSplit } from "@tracker/core/entry/splits";
import type { Transaction } from "@tracker/core/records/transaction";
import { useTranslation } from "react-i18next";
import { type Editor, useValues } from "@/lib/entry/use-editor";
import { AfterFirstFrame } from "../ui/AfterFirstFrame";
import { Button } from "../ui/Button";
import { FormText } from "../ui/form-fields";
import { TwoColumns } from "../ui/SideBySide";
import { DetailFields } from "./DetailFields";
import { HowThisCounts } from "./HowThisCounts";
import { Origin } from "./Origin";
import { RepeatChoice } from "./RepeatChoice";
import { SortingFields } from "./SortingFields";
import { SplitParts } from "./SplitParts";
import { LookAlikeWarning } from "./LookAlikeWarning";

interface Props {
  editor: Editor;
  id: string;
  /** Absent while adding. */
  saved?: Transaction;
}

export function EntryFields({ editor, id, saved }: Props) {
  const { t } = useTranslation();
  const isSplit = editor.partKeys.length > 0;
  const splitButton = <Button kind="link" label={t("entry.split.start")} onPress={() => editor.update(startSplit)} />;
  return (
    <TwoColumns
      left={
        <>
          <DetailFields editor={editor} isNew={!saved} />
          {!saved && <LookAlikeWarning editor={editor} id={id} />}
          {isSplit ? <SplitParts editor={editor} /> : <SortingFields editor={editor} at={null} aside={splitButton} />}
          <NoteField editor={editor} />
        </>
      }
      right={
        <AfterFirstFrame>
          <HowThisCounts editor={editor} />
          {saved && <Origin saved={saved} />}
          {!isSplit && mayRepeat(saved) && <RepeatChoice editor={editor} />}
        </AfterFirstFrame>
      }
    />
  );
}

const LETTERS_IN_A_LINE = 32;
const MOST_LINES = 6;

/** One line high until the note needs more. */
function NoteField({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const lines = useValues(editor, ({ note }) => note.split("\n").length + Math.floor(note.length / LETTERS_IN_A_LINE));
  return (
    <FormText
      control={editor.form.control}
      name="note"
      label={t("entry.note")}
      placeholder={t("common.optional")}
      multiline
      numberOfLines={Math.min(lines, MOST_LINES)}
    />
  );
}
