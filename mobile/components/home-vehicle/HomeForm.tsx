import { asksCarriedIn } from "@tracker/core/business-use/record-answers";
import { homeWorksheet } from "@tracker/core/deductions/year-end";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ChoiceRow } from "@/components/ui/ChoiceRow";
import { SideBySide } from "@/components/ui/SideBySide";
import type { RecordEditor } from "@/lib/home-vehicle/use-record-editor";
import { useFormat } from "@/lib/i18n/format";
import { MoreDetails, RecordCheck, type RecordFormProps, RecordText } from "./record-fields";

const AREA_UNITS = ["m2", "ft2"] as const;

export function HomeForm({ editor, isAnother, notices }: RecordFormProps) {
  const { t } = useTranslation();
  const { books, place, answers, saved } = editor;
  const unit = t(`homeVehicle.home.units.${answers.areaUnit}`);
  // The test is for individuals. A corporation sees it only to take back an answer given before it was one.
  const asksIfItQualifies = books.business.structure !== "incorporated" || saved?.qualifies === false;
  const qualifies = asksIfItQualifies && (
    <RecordCheck
      key="qualifies"
      editor={editor}
      name="qualifies"
      label={t("homeVehicle.home.qualifies")}
      detail={t("homeVehicle.home.qualifiesDetail")}
    />
  );
  return (
    <>
      <SideBySide>
        <RecordText editor={editor} name="totalQty" label={t("homeVehicle.home.total")} unit={unit} />
        <RecordText editor={editor} name="businessQty" label={t("homeVehicle.home.business")} unit={unit} />
      </SideBySide>
      <ChoiceRow
        hideLabel
        label={t("homeVehicle.home.unit")}
        choices={AREA_UNITS.map((value) => ({ value, label: t(`homeVehicle.home.unitNames.${value}`) }))}
        value={answers.areaUnit}
        onChange={(areaUnit) => editor.type({ areaUnit })}
      />
      {notices}
      <MoreDetails editor={editor} rows={[qualifies]} fields={["hoursPerWeek", "carriedInCents"]} isAnother={isAnother}>
        <Card>
          <RecordCheck
            editor={editor}
            name="isShared"
            label={t("homeVehicle.home.shared")}
            detail={t("homeVehicle.home.sharedDetail")}
          />
        </Card>
        {answers.isShared && <RecordText editor={editor} name="hoursPerWeek" label={t("homeVehicle.home.hours")} />}
        {asksCarriedIn(books, place.id, place.taxYear) && <CarriedIn editor={editor} />}
      </MoreDetails>
    </>
  );
}

function CarriedIn({ editor }: { editor: RecordEditor }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { carriedOutCents } = homeWorksheet(editor.books, editor.place.taxYear - 1);
  return (
    <RecordText
      editor={editor}
      name="carriedInCents"
      label={t("homeVehicle.home.carriedIn")}
      unit="$"
      hint={
        carriedOutCents
          ? t("homeVehicle.home.carriedInKnown", { amount: money(carriedOutCents) })
          : t("homeVehicle.home.carriedInHint")
      }
    />
  );
}
