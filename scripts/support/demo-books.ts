import { assembleBooks } from "@tracker/core/books/assemble";
import { type Day, daysFrom, yearOf } from "@tracker/core/calendar/day";
import { setFiled } from "@tracker/core/sales-tax/marks";
import { filingPeriods } from "@tracker/core/sales-tax/periods";
import { generateBooks, ROWS_IN_A_USUAL_YEAR, type TypedRecord, typedRecords } from "./generated-books";

/** Last year and this one so far, with every return that has come due filed and paid. */
export function demoRecords(today: Day): TypedRecord[] {
  const count = Math.round((ROWS_IN_A_USUAL_YEAR * daysFrom(`${yearOf(today) - 1}-01-01`, today)) / 365);
  const generated = generateBooks({ seed: 7, count, today, years: 1, unsorted: 12 });
  const books = assembleBooks(generated);
  const returns = filingPeriods(books, today)
    .filter(({ dueDate }) => dueDate < today)
    .flatMap((period) => {
      const onTime = `${period.dueDate}T12:00:00.000Z`;
      return setFiled(books, { ...period, paidAt: onTime }, onTime).flatMap((change) =>
        change.kind === "edit" && change.type === "taxPeriod"
          ? [{ type: change.type, record: { ...change.record, updatedAt: onTime } }]
          : [],
      );
    });
  return [...typedRecords(generated), ...returns];
}
