import { logbookOf } from "@tracker/core/business-use/logbook";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SideBySide } from "@/components/ui/SideBySide";
import { TextField } from "@/components/ui/TextField";
import type { RecordEditor } from "@/lib/home-vehicle/use-record-editor";
import { tripsText } from "@/lib/home-vehicle/wording";
import { useFormat } from "@/lib/i18n/format";
import { MoreDetails, RecordCheck, type RecordFormProps, RecordText } from "./record-fields";

export function VehicleForm({ editor, isAnother, notices, onLogbook }: RecordFormProps & { onLogbook: () => void }) {
  const { t } = useTranslation();
  const { trips, km } = logbookOf(editor.preview.trips, editor.place.id);
  const hasTrips = trips.length > 0;
  const source = (
    <RecordCheck key="source" editor={editor} name="usesLogbook" label={t("homeVehicle.vehicle.usesLogbook")} />
  );
  const rows = [
    <ListRow
      key="logbook"
      icon="book-outline"
      title={t("homeVehicle.logbook.title")}
      detail={hasTrips ? tripsText(trips.length, km) : t("homeVehicle.vehicle.noTrips")}
      onPress={onLogbook}
    />,
    hasTrips && source,
  ];
  return (
    <>
      <Kilometres editor={editor} loggedKm={km} />
      {notices}
      <MoreDetails editor={editor} rows={rows} fields={["acquiredYear", "listPriceCents"]} isAnother={isAnother}>
        <Card>
          <RecordCheck editor={editor} name="usesOdometer" label={t("homeVehicle.vehicle.usesOdometer")} />
          {!hasTrips && source}
        </Card>
        <Card>
          <RecordCheck
            editor={editor}
            name="passenger"
            label={t("homeVehicle.vehicle.passenger")}
            detail={t("homeVehicle.vehicle.passengerDetail")}
          />
        </Card>
        <SideBySide>
          <RecordText
            editor={editor}
            name="acquiredYear"
            inputMode="numeric"
            label={t("homeVehicle.vehicle.acquiredYear")}
            hint={t("homeVehicle.vehicle.acquiredYearHint")}
          />
          <RecordText
            editor={editor}
            name="listPriceCents"
            unit="$"
            label={t("homeVehicle.vehicle.listPrice")}
            hint={t("homeVehicle.vehicle.listPriceHint")}
          />
        </SideBySide>
      </MoreDetails>
    </>
  );
}

function Kilometres({ editor, loggedKm }: { editor: RecordEditor; loggedKm: number }) {
  const { t } = useTranslation();
  const { quantity } = useFormat();
  const { answers, record } = editor;
  const total = t("homeVehicle.vehicle.total");
  const business = t("homeVehicle.vehicle.business");
  const later = t("homeVehicle.vehicle.later");
  return (
    <>
      {answers.usesOdometer && (
        <SideBySide>
          <RecordText editor={editor} name="openingOdometer" label={t("homeVehicle.vehicle.opening")} />
          <RecordText
            editor={editor}
            name="closingOdometer"
            label={t("homeVehicle.vehicle.closing")}
            placeholder={later}
          />
        </SideBySide>
      )}
      <SideBySide>
        {answers.usesOdometer ? (
          <TextField
            readOnly
            label={total}
            value={record && !record.awaiting ? quantity(record.totalQty) : ""}
            hint={t("homeVehicle.vehicle.fromOdometer")}
          />
        ) : (
          <RecordText
            editor={editor}
            name="totalQty"
            label={total}
            placeholder={answers.usesLogbook ? later : undefined}
          />
        )}
        {answers.usesLogbook ? (
          <TextField readOnly label={business} value={quantity(loggedKm)} hint={t("homeVehicle.vehicle.fromLogbook")} />
        ) : (
          <RecordText
            editor={editor}
            name="businessQty"
            label={business}
            hint={loggedKm > 0 ? t("homeVehicle.vehicle.typedTotal") : undefined}
          />
        )}
      </SideBySide>
    </>
  );
}
