import { logbookOf } from "@tracker/core/business-use/logbook";
import { answersForAnother, answersFromYearBefore } from "@tracker/core/business-use/record-answers";
import { removeRecord } from "@tracker/core/business-use/records";
import type { UseRecord } from "@tracker/core/records/use-record";
import { useTranslation } from "react-i18next";
import { filedEffectTexts } from "@/components/taxes/difference-words";
import { Button } from "@/components/ui/Button";
import { ask, confirm } from "@/components/ui/dialogs";
import { save } from "@/components/ui/save";
import { showToast } from "@/components/ui/toasts";
import type { Drafts } from "@/lib/home-vehicle/use-drafts";
import type { RecordEditor } from "@/lib/home-vehicle/use-record-editor";
import { recordName } from "@/lib/home-vehicle/wording";
import { startingPlaces, type Turn } from "@/lib/home-vehicle/year-records";
import { useFormat } from "@/lib/i18n/format";
import { currentBooks, newId } from "@/lib/store/books";

interface Props {
  editor: RecordEditor;
  drafts: Drafts;
}

/** Fills in the form and saves nothing, so that the user confirms every figure that is carried over. */
export function StartFromYearBefore({ editor: { books, place }, drafts }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const carried = answersFromYearBefore(books, place.kind, place.taxYear, format.decimalMark);
  if (carried.length === 0) return null;

  function start(): void {
    startingPlaces(place, carried.length).forEach((each, index) => drafts.type(each, carried[index] ?? {}));
    showToast({ text: t(`homeVehicle.${place.kind}.started`) });
  }

  const year = format.taxYear(place.taxYear - 1, books.business.fiscalYearStart);
  return <Button kind="plain" icon="copy-outline" label={t("homeVehicle.startFrom", { year })} onPress={start} />;
}

export function AddOrDelete({
  editor,
  saved,
  drafts,
  onTurn,
}: Props & { saved: UseRecord; onTurn: (turn: Turn) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { books, place } = editor;
  const { kind } = place;
  const name = recordName(books, place);

  async function addAnother(): Promise<void> {
    const reason = await ask({
      title: t(`homeVehicle.${kind}.add`),
      message: t(`homeVehicle.${kind}.addQuestion`, { name }),
      answers: [
        { value: "replaces", label: t(`homeVehicle.${kind}.replaces`) },
        { value: "alongside", label: t(`homeVehicle.${kind}.alongside`), kind: "plain" },
      ],
    });
    if (!reason) return;
    const another = { ...place, id: newId() };
    drafts.type(another, answersForAnother(saved, reason === "replaces", format.decimalMark));
    onTurn(another);
  }

  async function remove(): Promise<void> {
    const count = logbookOf(books.trips, place.id).trips.length;
    const year = format.taxYear(place.taxYear, books.business.fiscalYearStart);
    const consequences = [
      t("homeVehicle.deleteDetail"),
      count > 0 && t("homeVehicle.vehicle.deletesTrips", { count }),
      ...filedEffectTexts(removeRecord(books, place.id), "would"),
    ];
    const isConfirmed = await confirm({
      title: t("homeVehicle.deleteTitle", { name, year }),
      message: consequences.filter(Boolean).join(" "),
      confirmLabel: t("common.delete"),
      danger: true,
    });
    if (isConfirmed && (await save(removeRecord(currentBooks(), place.id), t(`homeVehicle.${kind}.deleted`))))
      editor.discard();
  }

  return (
    <>
      <Button kind="plain" icon="add" label={t(`homeVehicle.${kind}.add`)} onPress={() => void addAnother()} />
      <Button
        kind="danger"
        icon="trash-outline"
        label={t(`homeVehicle.${kind}.delete`)}
        onPress={() => void remove()}
      />
    </>
  );
}
