import { useTranslation } from "react-i18next";
import { type At, type Editor, fieldAt } from "@/lib/entry/use-editor";
import { useFormat } from "@/lib/i18n/format";
import { FormText } from "../ui/form-fields";
import type { TextFieldProps } from "../ui/TextField";

interface Props extends Pick<
  TextFieldProps,
  "label" | "placeholder" | "autoFocus" | "onSubmitEditing" | "icon" | "unit"
> {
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
    />
  );
}

export function AmountField(props: Omit<Props, "name" | "label">) {
  const { t } = useTranslation();
  const format = useFormat();
  const sign = format.money(0).startsWith("$") ? ({ icon: "logo-usd" } as const) : { unit: "$" };
  return (
    <DollarField {...props} {...sign} name="amount" label={t("entry.amount")} placeholder={format.typedCents(0)} />
  );
}
