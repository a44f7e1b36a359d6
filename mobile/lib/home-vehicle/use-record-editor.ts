import type { Books } from "@tracker/core/books/books";
import type { Change } from "@tracker/core/books/change";
import { previewBooks } from "@tracker/core/books/preview";
import { BLANK_RECORD, type RecordAnswers, recordAnswers } from "@tracker/core/business-use/record-answers";
import { recordForm } from "@tracker/core/business-use/record-form";
import { useMemo, useState } from "react";
import { useToday } from "@/lib/hooks/use-today";
import { problemText } from "@/lib/i18n";
import { useFormat } from "@/lib/i18n/format";
import type { Drafts } from "./use-drafts";
import { useSettled } from "./use-settled";
import type { YearRecord } from "./year-records";

const NO_CHANGES: readonly Change[] = [];
const UNREAD = { data: undefined, error: undefined };

export type RecordField = keyof RecordAnswers;

/** One record's form, read at every keystroke. `preview` is the books as they would be after Save. */
export function useRecordEditor(books: Books, drafts: Drafts, { id, kind, taxYear, saved }: YearRecord) {
  const today = useToday();
  const { decimalMark } = useFormat();
  const [refusedId, setRefusedId] = useState<string | null>(null);
  const [askedFor, askFor] = useState<RecordField | null>(null);
  const place = useMemo(() => ({ id, kind, taxYear }), [id, kind, taxYear]);
  const typed = drafts.all.find((draft) => draft.place.id === id)?.typed;
  const isDirty = drafts.unsaved.some((draft) => draft.place.id === id);

  const form = useMemo(() => recordForm(books, place, today, decimalMark), [books, place, today, decimalMark]);
  const answers = useMemo(
    () => ({ ...(saved ? recordAnswers(saved, decimalMark) : BLANK_RECORD), ...typed }),
    [saved, typed, decimalMark],
  );
  const wasRefused = refusedId === id;
  const isTouched = typed !== undefined || wasRefused;
  const reading = useMemo(() => (isTouched ? form.safeParse(answers) : UNREAD), [isTouched, form, answers]);
  const changes = (isDirty && reading.data?.changes) || NO_CHANGES;
  const preview = useMemo(() => (changes.length ? previewBooks(books, changes) : books), [books, changes]);

  // Until Save is tried, a message waits for a pause, since a number that is half typed is often wrong.
  const settled = useSettled(reading);
  function problemAt(field: RecordField): string | undefined {
    const [now, before] = [reading, settled].map(({ error }) => error?.issues.find(({ path }) => path[0] === field));
    const isDue = wasRefused || (answers[field] !== "" && before?.message === now?.message);
    return now && isDue ? problemText(now.message) : undefined;
  }

  return {
    books,
    preview,
    place,
    saved,
    answers,
    isDirty,
    /** The record as typed, or undefined while the form has a problem. */
    record: isDirty ? reading.data?.record : saved,
    replaced: reading.data?.replaced,
    settledChanges: (isDirty && settled.data?.record.id === id && settled.data.changes) || NO_CHANGES,
    isRefused: wasRefused && !reading.data,
    problemAt,
    /** A field that a notice leads to. It is shown and takes the focus. */
    askedFor,
    askFor,
    type: (more: Partial<RecordAnswers>) => drafts.type(place, more),
    /** The changes that save the form. Without them, every problem shows from now on. */
    submit(more?: Partial<RecordAnswers>): readonly Change[] | undefined {
      const outcome = form.safeParse({ ...answers, ...more }).data;
      setRefusedId(outcome ? null : id);
      return outcome?.changes;
    },
    discard(): void {
      setRefusedId(null);
      drafts.drop(id);
    },
  };
}

export type RecordEditor = ReturnType<typeof useRecordEditor>;
