import {
  daysForTrips,
  lastReading,
  type TripAnswers,
  type TripSetting,
  type TypedTrips,
} from "@tracker/core/business-use/trip-form";
import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { CheckRow } from "@/components/ui/CheckRow";
import { FormChoice, FormDate, FormText } from "@/components/ui/form-fields";
import { SideBySide } from "@/components/ui/SideBySide";
import { problemText } from "@/lib/i18n";
import { useFormat } from "@/lib/i18n/format";
import { DaysPicker } from "./DaysPicker";

interface Props {
  control: Control<TripAnswers, unknown, TypedTrips>;
  setting: TripSetting;
}

export function TripFields({ control, setting }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <TripDays control={control} setting={setting} />
      <FormText control={control} name="destination" label={t("homeVehicle.trip.destination")} autoCapitalize="words" />
      <FormText
        control={control}
        name="purpose"
        label={t("homeVehicle.trip.purpose")}
        placeholder={t("homeVehicle.trip.purposePlaceholder")}
      />
      <TripDistance control={control} setting={setting} />
    </>
  );
}

function TripDays({ control, setting }: Props) {
  const { t } = useTranslation();
  const onSeveralDays = useWatch({ control, name: "onSeveralDays" });
  const { field, fieldState } = useController({ control, name: "days" });
  const allowed = daysForTrips(setting);
  return (
    <>
      {!setting.saved && (
        <FormChoice
          control={control}
          name="onSeveralDays"
          hideLabel
          label={t("homeVehicle.trip.when")}
          choices={[
            { value: false, label: t("homeVehicle.trip.oneDay") },
            { value: true, label: t("homeVehicle.trip.severalDays") },
          ]}
        />
      )}
      {onSeveralDays ? (
        <DaysPicker
          label={t("homeVehicle.trip.days")}
          allowed={allowed}
          days={field.value}
          onChange={field.onChange}
          error={fieldState.error && problemText(fieldState.error.message ?? "")}
        />
      ) : (
        <FormDate
          control={control}
          name="date"
          label={t("homeVehicle.trip.date")}
          earliest={allowed.start}
          latest={allowed.end}
        />
      )}
    </>
  );
}

function TripDistance({ control, setting }: Props) {
  const { t } = useTranslation();
  const { quantity } = useFormat();
  const [date, onSeveralDays, usesOdometer] = useWatch({ control, name: ["date", "onSeveralDays", "usesOdometer"] });
  const { field: roundTrip } = useController({ control, name: "roundTrip" });
  const showsReadings = usesOdometer && !onSeveralDays;
  const reading = showsReadings && lastReading(setting, date);
  return (
    <>
      {!onSeveralDays && (
        <FormChoice
          control={control}
          name="usesOdometer"
          label={t("homeVehicle.trip.distance")}
          choices={[
            { value: false, label: t("homeVehicle.trip.typeKm") },
            { value: true, label: t("homeVehicle.trip.readOdometer") },
          ]}
        />
      )}
      {showsReadings ? (
        <SideBySide>
          <FormText
            control={control}
            name="startOdometer"
            inputMode="decimal"
            label={t("homeVehicle.trip.start")}
            hint={reading ? t("homeVehicle.trip.lastReading", { reading: quantity(reading) }) : undefined}
          />
          <FormText control={control} name="endOdometer" inputMode="decimal" label={t("homeVehicle.trip.end")} />
        </SideBySide>
      ) : (
        <FormText
          control={control}
          name="km"
          inputMode="decimal"
          unit="km"
          label={t(roundTrip.value ? "homeVehicle.trip.kmOneWay" : "homeVehicle.trip.km")}
        />
      )}
      <Card>
        <CheckRow
          role="switch"
          label={t("homeVehicle.trip.roundTrip")}
          detail={t(showsReadings ? "homeVehicle.trip.readingsHoldReturn" : "homeVehicle.trip.countsTwice")}
          checked={roundTrip.value}
          onChange={roundTrip.onChange}
        />
      </Card>
    </>
  );
}
