import type { RecordAnswers } from "@tracker/core/business-use/record-answers";
import { taxYearRange } from "@tracker/core/calendar/fiscal-year";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { CheckRow } from "@/components/ui/CheckRow";
import { DateField } from "@/components/ui/DateField";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { SideBySide } from "@/components/ui/SideBySide";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import type { RecordEditor, RecordField } from "@/lib/home-vehicle/use-record-editor";
import { recordName } from "@/lib/home-vehicle/wording";
import { useFormat } from "@/lib/i18n/format";

type FieldHolding<Value> = { [Field in RecordField]: RecordAnswers[Field] extends Value ? Field : never }[RecordField];

export interface RecordFormProps {
  editor: RecordEditor;
  /** A second home or vehicle, not saved yet. It is asked for its name and dates first. */
  isAnother: boolean;
  /** They stand under the two numbers, where their coming and going does not move the field being typed in. */
  notices: ReactNode;
}

export function RecordText({
  editor,
  name,
  ...props
}: { editor: RecordEditor; name: FieldHolding<string> } & TextFieldProps) {
  const input = useRef<TextInput>(null);
  const { askedFor, askFor } = editor;
  useEffect(() => {
    if (askedFor !== name) return;
    input.current?.focus();
    askFor(null);
  }, [askedFor, askFor, name]);
  return (
    <TextField
      ref={input}
      inputMode="decimal"
      {...props}
      value={editor.answers[name]}
      error={editor.problemAt(name)}
      onChangeText={(text) => editor.type({ [name]: text })}
    />
  );
}

interface CheckProps {
  editor: RecordEditor;
  name: FieldHolding<boolean>;
  label: string;
  detail?: string;
}

export function RecordCheck({ editor, name, ...words }: CheckProps) {
  return (
    <CheckRow {...words} checked={editor.answers[name]} onChange={(checked) => editor.type({ [name]: checked })} />
  );
}

export function NameAndDates({ editor }: { editor: RecordEditor }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { books, place, answers, replaced } = editor;
  const year = taxYearRange(place.taxYear, books.business.fiscalYearStart);
  const date = (name: "startDate" | "endDate", placeholder: string | undefined) => (
    <DateField
      label={t(`homeVehicle.${name}`)}
      placeholder={placeholder}
      earliest={year.start}
      latest={year.end}
      value={answers[name]}
      error={editor.problemAt(name)}
      onChange={(day) => editor.type({ [name]: day })}
    />
  );
  return (
    <>
      <RecordText
        editor={editor}
        name="name"
        inputMode="text"
        label={t("homeVehicle.name")}
        placeholder={t(`homeVehicle.${place.kind}.namePlaceholder`)}
      />
      <SideBySide>
        {date("startDate", answers.replacesId ? undefined : format.day(year.start))}
        {date("endDate", format.day(year.end))}
      </SideBySide>
      {replaced?.record.endDate && (
        <AppText variant="small" tone="secondary">
          {t(`homeVehicle.${place.kind}.earlierEnds`, {
            name: recordName(editor.preview, replaced.record),
            day: format.day(replaced.record.endDate),
          })}
          {replaced.movedTrips.length > 0 &&
            ` ${t("homeVehicle.vehicle.tripsMove", { count: replaced.movedTrips.length })}`}
        </AppText>
      )}
    </>
  );
}

const NAME_AND_DATES = ["name", "startDate", "endDate"] as const;

interface DetailsProps {
  editor: RecordEditor;
  isAnother: boolean;
  /** The fields inside, besides the name and dates. A problem at one of them opens the details. */
  fields: readonly RecordField[];
  /** The card's other rows. */
  rows: ReactNode[];
  children: ReactNode;
}

export function MoreDetails({ editor, isAnother, fields, rows, children }: DetailsProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const inside = isAnother ? fields : [...fields, ...NAME_AND_DATES];
  if (!isOpen && inside.some((field) => editor.problemAt(field) || field === editor.askedFor)) setOpen(true);
  const title = t(isOpen ? "homeVehicle.fewerDetails" : "homeVehicle.moreDetails");
  return (
    <>
      <Card>
        {rows}
        <ListRow
          icon="options-outline"
          title={title}
          detail={t(`homeVehicle.${editor.place.kind}.details`)}
          trailing={<Icon name={isOpen ? "chevron-up" : "chevron-down"} tone="secondary" size={18} />}
          onPress={() => setOpen(!isOpen)}
        />
      </Card>
      {isOpen && children}
      {isOpen && !isAnother && <NameAndDates editor={editor} />}
    </>
  );
}
