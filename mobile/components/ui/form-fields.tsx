import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { problemText } from "@/lib/i18n";
import { ChoiceRow, type ChoiceRowProps } from "./ChoiceRow";
import type { DateFieldProps } from "./date-field-props";
import { DateField } from "./DateField";
import { SelectField, type SelectFieldProps } from "./SelectField";
import { TextField, type TextFieldProps } from "./TextField";

// The kit's fields, bound to react-hook-form. A schema's problem code becomes the message at the field.

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Bound<Props, Values extends FieldValues, Output> = Omit<Props, "value" | "onChange" | "error"> &
  Binding<Values, Output>;

function useBinding<Values extends FieldValues, Output>(binding: Binding<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  return { ...field, error: fieldState.error && problemText(fieldState.error.message ?? "", t) };
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: Bound<TextFieldProps, Values, Output>) {
  const { ref, value, error, onChange, onBlur } = useBinding({ control, name });
  const change = (text: string) => {
    onChange(text);
    onChangeText?.(text);
  };
  return <TextField onBlur={onBlur} {...props} ref={ref} value={value} error={error} onChangeText={change} />;
}

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, Values, Output>) {
  const { value, error, onChange } = useBinding({ control, name });
  return <DateField {...props} value={value ?? ""} error={error} onChange={onChange} />;
}

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SelectFieldProps<unknown>, Values, Output>) {
  const { value, error, onChange } = useBinding({ control, name });
  return <SelectField {...props} value={value} error={error} onChange={onChange} />;
}

export function FormChoice<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<ChoiceRowProps<unknown>, Values, Output>) {
  const { value, error, onChange } = useBinding({ control, name });
  return <ChoiceRow {...props} value={value} error={error} onChange={onChange} />;
}
