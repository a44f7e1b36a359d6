import { openAccounts } from "../accounts/accounts";
import type { Books } from "../books/books";
import { autoCreate, type Change, edit } from "../books/change";
import { type Day, monthOf, plusMonths } from "../calendar/day";
import { categoriesById } from "../categories/catalogue";
import { sharedBy } from "../deductions/line";
import { recordsServing } from "../deductions/use-share";
import { derivedId } from "../records/derived-id";
import type { Draft } from "../records/record-types";
import { type Portion, portionFields } from "../records/transaction";
import { isRegisteredOn } from "../sales-tax/registration";
import { withTaxChoice } from "../sales-tax/suggestion";
import { type Entry } from "./values";

type RepeatDraft = Draft<"repeat">;

/** The days after the first, up to `until`. Each is counted from the first, so the 31st survives February. */
export function repeatDays(firstDate: Day, until: Day): Day[] {
  const days: Day[] = [];
  for (let day = plusMonths(firstDate, 1); day <= until; day = plusMonths(firstDate, days.length + 1)) days.push(day);
  return days;
}

export const nextRepeatDay = (firstDate: Day, today: Day): Day =>
  plusMonths(firstDate, repeatDays(firstDate, today).length + 1);

/** A repeat makes nothing once it is stopped, or while its account is gone. */
export function repeatState(repeat: RepeatDraft, books: Books): "running" | "stopped" | "account-removed" {
  if (repeat.stoppedOn) return "stopped";
  return openAccounts(books.accounts).some(({ id }) => id === repeat.accountId) ? "running" : "account-removed";
}

/** An accepted rate is that of the day, and gives nothing outside the registration. */
function portionOn(books: Books, repeat: RepeatDraft, day: Day): Portion {
  const portion = portionFields.parse(repeat);
  const kind = sharedBy(categoriesById(books.categories).get(portion.categoryId ?? ""));
  const serves = kind && recordsServing(books, kind, day).some(({ record }) => record.id === portion.useRecordId);
  if (!serves) portion.useRecordId = null;
  const { taxChoice } = portion;
  if (taxChoice?.kind !== "rate" || isRegisteredOn(books.business, day)) return withTaxChoice(portion, day);
  return { ...portion, gstHstCents: 0, pstCents: taxChoice.both ? 0 : portion.pstCents, taxChoice: null };
}

function monthsDue(books: Books, repeat: RepeatDraft, today: Day, isMade: (id: string) => boolean): Change[] {
  const { id: repeatId, accountId, description, note } = repeat;
  return repeatDays(repeat.firstDate, today).flatMap((date) => {
    const id = derivedId("monthly", repeatId, monthOf(date));
    if (isMade(id)) return [];
    const fields = { id, accountId, externalId: null, date, description, note, repeatId };
    return autoCreate("transaction", { ...portionOn(books, repeat, date), ...fields, origin: "repeat" });
  });
}

/** The months whose day has come. `isMade` is true of a deleted transaction too, so that it never returns. */
export function dueRepeats(books: Books, today: Day, isMade: (id: string) => boolean): Change[] {
  return books.repeats
    .filter((repeat) => repeatState(repeat, books) === "running")
    .flatMap((repeat) => monthsDue(books, repeat, today, isMade));
}

/** Two devices that make the same transaction repeat start one repeat. */
export const repeatIdFor = (transactionId: string): string => derivedId("repeat", transactionId);

/** The repeat that follows an entry, with every later month up to today. */
export function startRepeat(books: Books, id: string, entry: Entry, today: Day): Change[] {
  const { date, parts, ...fields } = entry;
  const repeat = { ...fields, id, firstDate: date };
  return [edit("repeat", repeat), ...monthsDue(books, repeat, today, () => false)];
}

/** Changes the months to come. Those already made are transactions of their own. */
export function changeRepeat(repeat: RepeatDraft, entry: Entry): Change[] {
  const { date, parts, ...fields } = entry;
  return [edit("repeat", { ...repeat, ...fields })];
}

export const stopRepeat = (repeat: RepeatDraft, today: Day): Change[] => [
  edit("repeat", { ...repeat, stoppedOn: today }),
];
