import type { Books } from "@tracker/core/books/books";
import { BLANK_RECORD, type RecordAnswers, recordAnswers } from "@tracker/core/business-use/record-answers";
import { type RecordPlace, recordWithId } from "@tracker/core/business-use/records";
import { useState } from "react";
import { useFormat } from "@/lib/i18n/format";

/** Only what was typed, so that the other fields follow the saved record when the logbook or another device changes it. */
interface UnsavedForm {
  readonly place: RecordPlace;
  readonly typed: Partial<RecordAnswers>;
}

/** What is typed and not saved, for every home and vehicle, so that it outlives a change of year, kind or record. */
export function useDrafts(books: Books) {
  const { decimalMark } = useFormat();
  const [drafts, setDrafts] = useState<readonly UnsavedForm[]>([]);

  function differsFromSaved({ place, typed }: UnsavedForm): boolean {
    const saved = recordWithId(books, place.id);
    const before = saved ? recordAnswers(saved, decimalMark) : BLANK_RECORD;
    return Object.entries(typed).some(([field, value]) => before[field as keyof RecordAnswers] !== value);
  }

  return {
    all: drafts,
    unsaved: drafts.filter(differsFromSaved),
    type: (place: RecordPlace, typed: Partial<RecordAnswers>) =>
      setDrafts((all) =>
        all.some((draft) => draft.place.id === place.id)
          ? all.map((draft) => (draft.place.id === place.id ? { place, typed: { ...draft.typed, ...typed } } : draft))
          : [...all, { place, typed }],
      ),
    drop: (id: string) => setDrafts((all) => all.filter(({ place }) => place.id !== id)),
  };
}

export type Drafts = ReturnType<typeof useDrafts>;
