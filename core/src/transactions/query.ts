import { z } from "zod";
import type { Books } from "../books/books";
import type { Day } from "../calendar/day";
import { BUILT_IN_CATEGORIES, categoriesById, type Category, formLineOf } from "../categories/catalogue";
import { lineUse, sharedBy } from "../deductions/line";
import { recordShares } from "../deductions/use-share";
import { recordId } from "../records/fields";
import { CLASSIFICATIONS, type Portion } from "../records/transaction";
import { isRegisteredOn, lacksTax } from "../sales-tax/registration";

const FLAGS = [
  "uncategorized",
  "tax-not-entered",
  "income",
  /** Line 101 of a return, which also holds capital sales and uncategorized money in. */
  "sales",
  "deductions",
  "tax-collected",
  "tax-paid",
  "provincial-tax",
  "tax-while-unregistered",
  "use-record-to-choose",
] as const;

export type QueryFlag = (typeof FLAGS)[number];

/** Which transactions stand behind a figure or a warning. It travels in the address, so it holds no text of the user's. */
export const transactionsQuerySchema = z
  .object({
    status: z.enum(CLASSIFICATIONS),
    /** Category ids, joined by commas. */
    category: z.string(),
    group: z.enum([...new Set(BUILT_IN_CATEGORIES.map(({ group }) => group))]),
    /** A T2125 line, or a GIFI code for a corporation. */
    line: z.string(),
    account: recordId,
    useRecord: recordId,
    /** The rule that did the sorting. */
    rule: recordId,
    start: z.iso.date(),
    end: z.iso.date(),
    flag: z.enum(FLAGS),
  })
  .partial();

export type TransactionsQuery = z.infer<typeof transactionsQuerySchema>;

/** What a query needs of the books besides their transactions. */
export type QueryContext = Pick<Books, "business" | "categories" | "useRecords" | "trips">;

type LineTest = (portion: Portion, date: Day, category: Category | undefined) => boolean;

const sideOf = (portion: Portion, category: Category | undefined) => category?.kind ?? portion.direction;

function recordOfLine(books: QueryContext, portion: Portion, date: Day, category: Category | undefined) {
  const kind = category?.group;
  return kind === "home" || kind === "vehicle"
    ? lineUse(books.business, recordShares(books), kind, portion, date)
    : null;
}

function flagTest(books: QueryContext, flag: QueryFlag): LineTest {
  const { business } = books;
  const hasTax =
    (side: Category["kind"], isRegistered: boolean): LineTest =>
    (portion, date, category) =>
      portion.gstHstCents > 0 && sideOf(portion, category) === side && isRegisteredOn(business, date) === isRegistered;
  const tests: Record<QueryFlag, LineTest> = {
    uncategorized: (_portion, _date, category) => !category,
    "tax-not-entered": (portion, date, category) => lacksTax(business, portion, date, category),
    income: (_portion, _date, category) => category?.group === "income",
    sales: (portion, _date, category) => sideOf(portion, category) === "income",
    deductions: (_portion, _date, category) => category?.kind === "expense" && category.group !== "capital",
    "tax-collected": hasTax("income", true),
    "tax-paid": hasTax("expense", true),
    "provincial-tax": (portion, _date, category) => portion.pstCents > 0 && sideOf(portion, category) !== "either",
    "tax-while-unregistered": hasTax("income", false),
    "use-record-to-choose": (portion, date, category) =>
      sharedBy(category) !== null && recordOfLine(books, portion, date, category)?.isAmbiguous === true,
  };
  return tests[flag];
}

function lineTests(books: QueryContext, { category: ids, group, line, useRecord, flag }: TransactionsQuery) {
  const tests: LineTest[] = [];
  const wanted = new Set(ids?.split(","));
  if (ids) tests.push((_portion, _date, category) => wanted.has(category?.id ?? ""));
  if (group) tests.push((_portion, _date, category) => category?.group === group);
  if (line)
    tests.push((_portion, _date, category) => !!category && formLineOf(category, books.business.structure) === line);
  if (useRecord) tests.push((...at) => recordOfLine(books, ...at)?.record?.id === useRecord);
  if (flag) tests.push(flagTest(books, flag));
  return tests;
}

/** The keys of a query that look at a transaction's parts one by one. Only a business line has a category or tax. */
export function portionTest(books: QueryContext, query: TransactionsQuery): (portion: Portion, date: Day) => boolean {
  const categories = categoriesById(books.categories);
  const tests = lineTests(books, query);
  const { status } = query;
  return (portion, date) => {
    if (status && portion.classification !== status) return false;
    if (!tests.length) return true;
    if (portion.classification !== "business") return false;
    const category = categories.get(portion.categoryId ?? "");
    return tests.every((test) => test(portion, date, category));
  };
}
