import { CLASSIFICATIONS, DIRECTIONS } from "@tracker/core/records/transaction";
import { useTranslation } from "react-i18next";
import { type At, type Editor, portionAt, useValues } from "@/lib/entry/use-editor";
import { ChoiceRow } from "../ui/ChoiceRow";

export interface PortionProps {
  editor: Editor;
  at: At;
}

export function DirectionChoice({ editor, at }: PortionProps) {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      hideLabel
      label={t("entry.direction")}
      choices={DIRECTIONS.map((value) => ({ value, label: t(`common.direction.${value}`) }))}
      value={useValues(editor, (values) => portionAt(values, at).direction)}
      onChange={(direction) => editor.edit(at, { direction })}
    />
  );
}

export function ClassificationChoice({ editor, at }: PortionProps) {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      hideLabel
      label={t("entry.classification")}
      choices={CLASSIFICATIONS.map((value) => ({ value, label: t(`common.classification.${value}`) }))}
      value={useValues(editor, (values) => portionAt(values, at).classification)}
      onChange={(classification) => editor.edit(at, { classification })}
    />
  );
}
