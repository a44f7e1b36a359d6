import type { Books } from "@tracker/core/books/books";
import type { RecordAnswers } from "@tracker/core/business-use/record-answers";
import { useDeferredValue, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type ScrollView } from "react-native";
import { FiledPeriodNotice } from "@/components/taxes/FiledPeriodNotice";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { save } from "@/components/ui/save";
import { Screen } from "@/components/ui/Screen";
import { SideBySide, TwoColumns } from "@/components/ui/SideBySide";
import { useAfterFirstFrame } from "@/components/ui/use-after-first-frame";
import { openLogbook } from "@/lib/home-vehicle/addresses";
import type { Drafts } from "@/lib/home-vehicle/use-drafts";
import { useRecordEditor } from "@/lib/home-vehicle/use-record-editor";
import type { Turn, YearRecord } from "@/lib/home-vehicle/year-records";
import { HomeForm } from "./HomeForm";
import { HomeWorkings } from "./HomeWorkings";
import { OtherYearNotices, RecordNotices } from "./notices";
import { AddOrDelete, StartFromYearBefore } from "./record-actions";
import { NameAndDates } from "./record-fields";
import { ShareHeadline } from "./ShareHeadline";
import { RecordSwitch, YearSwitch } from "./switches";
import { VehicleForm } from "./VehicleForm";
import { VehicleWorkings } from "./VehicleWorkings";

interface Props {
  books: Books;
  drafts: Drafts;
  records: readonly YearRecord[];
  shown: YearRecord;
  onTurn: (turn: Turn) => void;
}

export function RecordPage({ books, drafts, records, shown, onTurn }: Props) {
  const { t } = useTranslation();
  const editor = useRecordEditor(books, drafts, shown);
  const { place, saved, isDirty, preview } = editor;
  // A keystroke shows in its field and the headline first, and the worksheet follows a frame later.
  const worked = useDeferredValue(preview);
  const isAnother = !saved && records.some((record) => record.saved);
  const isWhole = useAfterFirstFrame();

  // Another record starts at the top, since the buttons and notices that turn to one stand far down the page.
  const page = useRef<ScrollView>(null);
  const idAtTop = useRef(place.id);
  useEffect(() => {
    if (idAtTop.current !== place.id) page.current?.scrollTo({ y: 0, animated: false });
    idAtTop.current = place.id;
  }, [place.id]);

  async function saveRecord(more?: Partial<RecordAnswers>): Promise<boolean> {
    const changes = editor.submit(more);
    if (!changes || !(await save(changes, t(`homeVehicle.${place.kind}.saved`)))) return false;
    Keyboard.dismiss();
    editor.discard();
    onTurn(place);
    return true;
  }

  // Trips need the dates of the vehicle that they belong to, so a new one is saved on the way to its logbook.
  async function showLogbook(): Promise<void> {
    const usesLogbook = editor.answers.usesLogbook || editor.answers.businessQty.trim() === "";
    if (saved || !(isDirty || isAnother) || (await saveRecord({ usesLogbook }))) openLogbook(place);
  }

  const notices = (
    <>
      <FiledPeriodNotice changes={editor.settledChanges} />
      <RecordNotices editor={editor} />
      {!saved && !isDirty && records.length === 1 && <StartFromYearBefore editor={editor} drafts={drafts} />}
    </>
  );
  const footer = (isDirty || !saved) && (
    <>
      {editor.isRefused && (
        <AppText variant="label" tone="danger">
          {t("homeVehicle.checkFields")}
        </AppText>
      )}
      <SideBySide>
        {(isDirty || isAnother) && <Button label={t("common.cancel")} kind="plain" onPress={editor.discard} />}
        <Button key="save" label={t("common.save")} onPress={saveRecord} />
      </SideBySide>
    </>
  );

  const form = { editor, isAnother, notices };
  return (
    <Screen kind="more" fullWidth title={t("common.places.homeVehicle")} footer={footer} scrollRef={page}>
      <TwoColumns
        left={
          <>
            <YearSwitch books={books} turn={place} onTurn={onTurn} />
            {records.length > 1 && <RecordSwitch editor={editor} drafts={drafts} records={records} onTurn={onTurn} />}
            <ShareHeadline editor={editor} />
            {isAnother && <NameAndDates editor={editor} />}
            {place.kind === "home" ? (
              <HomeForm key={place.id} {...form} />
            ) : (
              <VehicleForm key={place.id} {...form} onLogbook={showLogbook} />
            )}
            <OtherYearNotices books={books} drafts={drafts} place={place} onTurn={onTurn} />
          </>
        }
        right={
          isWhole && (
            <>
              {place.kind === "home" ? (
                <HomeWorkings books={worked} taxYear={place.taxYear} />
              ) : (
                <VehicleWorkings books={worked} place={place} onAskFor={editor.askFor} />
              )}
              {saved && <AddOrDelete editor={editor} saved={saved} drafts={drafts} onTurn={onTurn} />}
            </>
          )
        }
      />
    </Screen>
  );
}
