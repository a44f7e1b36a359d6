// A worked case is a small set of books as JSON, holding only the fields that affect a figure.
import { z } from "zod";
import { assembleBooks } from "../books/assemble";
import { BUSINESS_ID, businessSchema } from "../records/business";
import { calendarDay } from "../records/fields";
import { ownCategorySchema } from "../records/own-category";
import { describeProblems } from "../records/record-types";
import { transactionSchema } from "../records/transaction";
import { tripSchema } from "../records/trip";
import { useRecordSchema } from "../records/use-record";
import { filingPeriods } from "../sales-tax/periods";
import { buildReport } from "./report";
import { reportRangeSchema } from "./report-range";

const UNSTATED = {
  updatedAt: "2000-01-01T00:00:00Z",
  businessId: BUSINESS_ID,
  accountId: "account",
  description: "-",
  destination: "-",
  purpose: "-",
};

const isObject = (value: unknown): value is object =>
  typeof value === "object" && value !== null && !Array.isArray(value);

const completed = (value: unknown, fields: object) => (isObject(value) ? { ...UNSTATED, ...fields, ...value } : value);

function listOf<Schema extends z.ZodType>(schema: Schema) {
  const withIds = (list: unknown) =>
    Array.isArray(list) ? list.map((item, index) => completed(item, { id: `unnamed-${index}` })) : list;
  return z.preprocess(withIds, z.array(schema));
}

const caseSchema = z.object({
  today: calendarDay,
  range: reportRangeSchema,
  business: z.preprocess((business) => completed(business, { id: BUSINESS_ID, name: "-" }), businessSchema),
  transactions: listOf(transactionSchema),
  useRecords: listOf(useRecordSchema).default([]),
  trips: listOf(tripSchema).default([]),
  categories: listOf(ownCategorySchema).default([]),
});

/** A case's figures, from the functions that the screens use. Throws an error that names each bad field. */
export function figuresOfCase(input: unknown) {
  const parsed = caseSchema.safeParse(input);
  if (!parsed.success) {
    const { issues } = parsed.error;
    throw new Error(
      describeProblems(issues.map(({ path, message }) => ({ field: path.join(".") || "case", problem: message }))),
    );
  }
  const { today, range, ...records } = parsed.data;
  const books = assembleBooks(records);
  const { totals, formLines, yearEnd } = buildReport(books, range);
  return {
    incomeCents: totals.incomeCents,
    deductibleCents: totals.deductibleCents,
    formLines: Object.fromEntries(formLines.filter(({ cents }) => cents !== 0).map(({ line, cents }) => [line, cents])),
    collectedCents: totals.collectedCents,
    itcCents: totals.itcCents,
    qstCollectedCents: totals.qstCollectedCents,
    qstRefundCents: totals.qstRefundCents,
    yearEnd: yearEnd && {
      vehicleOverLimitCents: yearEnd.vehicle.overLimitCents,
      homeClaimCents: yearEnd.home.claimCents,
      homeCarriedOutCents: yearEnd.home.carriedOutCents,
      netIncomeCents: yearEnd.netIncomeCents,
    },
    periods: filingPeriods(books, today).map(({ start, end, dueDate, paymentDueDate, figures }) => ({
      start,
      end,
      dueDate,
      paymentDueDate,
      collectedCents: figures.collectedCents,
      itcCents: figures.itcCents,
    })),
  };
}
