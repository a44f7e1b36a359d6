import { remove } from "@tracker/core/books/change";
import { previewBooks } from "@tracker/core/books/preview";
import { entryChanges } from "@tracker/core/entry/changes";
import { changeRepeat, dueRepeats, nextRepeatDay, repeatDays, stopRepeat } from "@tracker/core/entry/repeats";
import { aBusiness, anAccount, TODAY } from "../support/records";
import { contextWith, entryOf, filled, HST } from "./support";

const rowsOf = (books) => [...books.transactionsByMonth.values()].flat().reverse();
const isAmong = (books) => (id) => rowsOf(books).some((row) => row.id === id);
const caughtUp = (books, today) => previewBooks(books, dueRepeats(books, today, isAmong(books)));

function repeating(records, ...changes) {
  const context = contextWith(records);
  const entry = entryOf(context, filled(context, ...changes));
  return previewBooks(context.books, entryChanges(entry, { id: "first", repeatsMonthly: true }, context));
}

const rent = () => repeating({}, { amount: "1130", taxChoice: HST }, { date: "2026-11-01" });

test("a repeat begun on the 31st does not drift", () => {
  expect(repeatDays("2023-12-31", "2024-05-30")).toEqual(["2024-01-31", "2024-02-29", "2024-03-31", "2024-04-30"]);
  expect(nextRepeatDay("2026-12-31", "2027-02-28")).toBe("2027-03-31");
});

test("past months are filled at once, and a later one when its day comes", () => {
  const books = rent();
  expect(rowsOf(books).map(({ date }) => date)).toEqual(["2026-11-01", "2026-12-01", "2027-01-01"]);
  expect(dueRepeats(books, "2027-01-31", isAmong(books))).toEqual([]);
  expect(rowsOf(caughtUp(books, "2027-02-01")).at(-1)).toMatchObject({
    date: "2027-02-01",
    gstHstCents: 13000,
    origin: "repeat",
    repeatId: books.repeats[0].id,
  });
});

test("two devices make the same record for a month", () => {
  const [here, there] = [rent(), rent()];
  const made = dueRepeats(here, "2027-02-01", isAmong(here));
  expect(made).toEqual(dueRepeats(there, "2027-02-20", isAmong(there)));
  expect(made.map(({ kind }) => kind)).toEqual(["auto-create"]);
});

test("a deleted month is not made again", () => {
  const books = rent();
  expect(dueRepeats(previewBooks(books, [remove("transaction", rowsOf(books)[1].id)]), TODAY, isAmong(books))).toEqual(
    [],
  );
});

test("the tax follows the rate and the registration of each date", () => {
  const business = aBusiness({ province: "NS", registrationDate: "2025-03-01", registrationEndDate: "2025-04-30" });
  const books = repeating(
    { business },
    { amount: "1000", taxChoice: { ...HST, province: "NS" } },
    { date: "2025-02-15" },
  );
  const taxes = rowsOf(books).map(({ gstHstCents, taxChoice }) => taxChoice && gstHstCents);
  expect(taxes.slice(0, 4)).toEqual([null, 13043, 12281, null]);
});

test("a new amount reaches only the months to come", () => {
  const [books, context] = [rent(), contextWith()];
  const raised = entryOf(context, filled(context, { amount: "2260", taxChoice: HST }));
  const later = caughtUp(previewBooks(books, changeRepeat(books.repeats[0], raised)), "2027-02-01");
  expect(rowsOf(later).map(({ gstHstCents }) => gstHstCents)).toEqual([13000, 13000, 13000, 26000]);
});

test("stopping, or removing the account, keeps what was made and makes no more", () => {
  const books = rent();
  const stopped = previewBooks(books, stopRepeat(books.repeats[0], TODAY));
  const homeless = { ...books, accounts: [anAccount({ removed: true })] };
  for (const ended of [stopped, homeless]) expect(rowsOf(caughtUp(ended, "2027-06-01"))).toEqual(rowsOf(books));
});
