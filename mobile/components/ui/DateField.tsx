import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { localDay, noonOf } from "@tracker/core/calendar/day";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useToday } from "@/lib/hooks/use-today";
import { useFormat } from "@/lib/i18n/format";
import { usePalette } from "@/lib/theme/styles";
import type { DateFieldProps } from "./date-field-props";
import { ChosenValue, Field, FieldBox } from "./Field";
import { Tappable } from "./Tappable";
import { WheelButton } from "./WheelButton";

export function DateField({ value, onChange, earliest, latest, placeholder, ...field }: DateFieldProps) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const today = useToday();
  const shown = value || (latest && latest < today ? latest : earliest && earliest > today ? earliest : today);
  const text = value && format.day(value);
  const options = {
    mode: "date",
    value: noonOf(shown),
    // The library throws on a range that holds no day. The form then says why the day picked will not do.
    minimumDate: earliest && !(latest && earliest > latest) ? noonOf(earliest) : undefined,
    maximumDate: latest ? noonOf(latest) : undefined,
    onValueChange: (_event: unknown, picked: Date) => onChange(localDay(picked)),
  } as const;
  const face = (
    <FieldBox invalid={Boolean(field.error)}>
      <ChosenValue text={text} placeholder={placeholder ?? t("common.choose")} icon="calendar-outline" />
    </FieldBox>
  );
  return (
    <Field {...field}>
      {Platform.OS === "ios" ? (
        <WheelButton
          label={field.label}
          valueText={text}
          onDone={() => onChange(shown)}
          picker={
            <DateTimePicker
              {...options}
              display="inline"
              locale={`${i18n.language}-CA`}
              themeVariant={palette.scheme}
              accentColor={palette.goldText}
            />
          }
        >
          {face}
        </WheelButton>
      ) : (
        <Tappable label={field.label} aria-valuetext={text} onPress={() => DateTimePickerAndroid.open(options)}>
          {face}
        </Tappable>
      )}
    </Field>
  );
}
