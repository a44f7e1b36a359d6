import { useTranslation } from "react-i18next";
import { type At, type Editor, fieldAt } from "@/lib/entry/use-editor";
import { useFormat } from "@/lib/i18n/format";
import { FormText } from "../ui/form-fields";
import type { TextFieldProps } from "../ui/TextField";

interface Props extends Pick<TextFieldProps, "label" | "placeholder" | "autoFocus" | "onSubmitEditing"> {
  editor: Editor;
  at: At;
  name: "amount" | "gstHst" | "pst";
}

/** Dollars, kept as they are typed. */
export function DollarField({ editor, at, name, ...field }: Props) {
  return (
    <FormText
      {...field}
      control={editor.form.control}
      name={fieldAt(at, name)}
      onChangeText={(text) => editor.edit(at, { [name]: text })}
      inputMode="decimal"
      autoComplete="off"
      unit="$"
    />
  );
}

export function AmountField(props: Omit<Props, "name" | "label">) {
  const { t } = useTranslation();
  return <DollarField {...props} name="amount" label={t("entry.amount")} placeholder={useFormat().typedCents(0)} />;
}
