import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/lib/i18n/format";
import { usePalette } from "@/lib/theme/styles";
import { SPACE, TYPE } from "@/lib/theme/tokens";
import type { DateFieldProps } from "./date-field-props";
import { ChosenValue, Field, FieldBox } from "./Field";

/** The browser's date input, which shows only while it has the focus so that the date reads in the app's language. */
export function DateField({ value, onChange, earliest, latest = "9999-12-31", placeholder, ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...field}>
      <FieldBox invalid={Boolean(field.error)} focused={focused}>
        <ChosenValue
          text={value && format.day(value)}
          placeholder={placeholder ?? t("common.choose")}
          icon="calendar-outline"
        />
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value}
          min={earliest}
          max={latest}
          onChange={(event) => onChange(event.target.value)}
          onClick={(event) => event.currentTarget.showPicker()}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            position: "absolute",
            width: "100%",
            height: "100%",
            boxSizing: "border-box",
            padding: `0 ${SPACE.sm}px`,
            border: 0,
            outline: 0,
            font: `16px ${TYPE.value.fontFamily}`,
            color: palette.text,
            background: palette.card,
            opacity: focused ? 1 : 0,
          }}
        />
      </FieldBox>
    </Field>
  );
}
