import { zodResolver } from "@hookform/resolvers/zod";
import { type Change, remove } from "@tracker/core/books/change";
import { kmOf } from "@tracker/core/business-use/distance";
import {
  saveTrips,
  type TripAnswers,
  tripAnswers,
  tripForm,
  type TypedTrips,
  type VehiclePlace,
} from "@tracker/core/business-use/trip-form";
import type { Trip } from "@tracker/core/records/trip";
import { useDeferredValue, useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { filedEffectTexts } from "@/components/taxes/difference-words";
import { FiledPeriodNotice } from "@/components/taxes/FiledPeriodNotice";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { save } from "@/components/ui/save";
import { Screen } from "@/components/ui/Screen";
import { useLeaveGuard } from "@/components/ui/use-leave-guard";
import { backToLogbook } from "@/lib/home-vehicle/addresses";
import { useSettled } from "@/lib/home-vehicle/use-settled";
import { tripsText } from "@/lib/home-vehicle/wording";
import { useToday } from "@/lib/hooks/use-today";
import { useFormat } from "@/lib/i18n/format";
import { newId, useBooks } from "@/lib/store/books";
import { TripFields } from "./trip-fields";

interface Props {
  vehicle: VehiclePlace;
  saved?: Trip;
  /** The trip that a new one starts from. */
  model?: Trip;
}

export function TripEditor({ vehicle, saved, model }: Props) {
  const { t } = useTranslation();
  const { decimalMark } = useFormat();
  // Saving changes the books, and leaving should not wait for the form to be drawn again.
  const books = useDeferredValue(useBooks());
  const today = useToday();
  const setting = useMemo(
    () => ({ books, vehicle, saved, today, decimalMark }),
    [books, vehicle, saved, today, decimalMark],
  );
  const schema = useMemo(() => tripForm(setting), [setting]);
  const [defaultValues] = useState(() => tripAnswers(setting, model));
  const { control, handleSubmit, formState } = useForm<TripAnswers, unknown, TypedTrips>({
    defaultValues,
    resolver: zodResolver(schema),
  });
  const leave = useLeaveGuard(formState.isDirty);
  const answers = useWatch({ control });
  const trips = useMemo(() => schema.safeParse(answers).data, [schema, answers]);
  const pending = useSettled(useMemo(() => (trips ? saveTrips(setting, trips, newId) : []), [setting, trips]));
  // Stays set once a save is through, so that a second tap while the screen slides away logs nothing twice.
  const [isDone, setDone] = useState(false);

  async function saveAndLeave(changes: readonly Change[], doneText: string): Promise<void> {
    setDone(true);
    const effects = filedEffectTexts(changes, "now").join(" ");
    if (await save(changes, effects ? `${doneText}. ${effects}` : doneText)) leave(() => backToLogbook(vehicle));
    else setDone(false);
  }

  const submit = handleSubmit((typed) =>
    saveAndLeave(saveTrips(setting, typed, newId), t("homeVehicle.trip.saved", { count: typed.length })),
  );

  return (
    <Screen
      title={t(saved ? "homeVehicle.trip.edit" : "homeVehicle.trip.new")}
      onBack={() => backToLogbook(vehicle)}
      footer={
        <>
          {trips && (
            <AppText variant="label" tone="secondary">
              {tripsText(trips.length, kmOf(trips))}
            </AppText>
          )}
          <Button label={t("common.save")} busy={isDone || formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <TripFields control={control} setting={setting} />
      {!isDone && <FiledPeriodNotice changes={pending} />}
      {saved && (
        <Button
          kind="danger"
          icon="trash-outline"
          label={t("homeVehicle.trip.delete")}
          disabled={isDone}
          onPress={() => saveAndLeave([remove("trip", saved.id)], t("homeVehicle.trip.deleted"))}
        />
      )}
    </Screen>
  );
}
