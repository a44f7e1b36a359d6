import type { Books } from "../books/books";
import type { Day, DayRange } from "../calendar/day";
import { totalOf } from "../deductions/amounts";
import { talliesIn } from "../deductions/tally";
import { percentOf } from "../money/fraction";
import { type FilingPeriod, filingPeriods } from "../sales-tax/periods";
import { registeredDays } from "../sales-tax/registration";
import { type AccountantPhrase, type AccountantWords, csvSection } from "./accountant-words";
import { workingsRows } from "./accountant-workings";
import { type CsvCell, type CsvRow, csvText } from "./csv";
import { capitalCents, capitalLines, type ReportLine, reportLines } from "./lines";
import { LINE_COLUMNS, lineCells } from "./lines-csv";
import { buildReport, type Report } from "./report";
import { taxYearsTouching } from "./report-range";
import { formFor, taxForm } from "./tax-form";

const dollars = (cents: number | undefined): CsvCell => (cents === undefined ? null : { cents });

function aboutRows({ business }: Books, range: DayRange, today: Day, { phrase }: AccountantWords): CsvRow[] {
  const registered = registeredDays(business);
  return [
    [phrase("business"), business.name],
    [phrase("structure"), phrase(business.structure)],
    [phrase("province"), business.province],
    ...(registered ? [[phrase("registeredFrom"), registered.start]] : []),
    ...(registered && business.registrationEndDate ? [[phrase("registeredTo"), registered.end]] : []),
    [phrase("from"), range.start],
    [phrase("to"), range.end],
    [phrase("madeOn"), today],
    [],
  ];
}

function formRows({ business }: Books, report: Report, { phrase, formLineName }: AccountantWords): CsvRow[] {
  const header = [phrase("description"), phrase("amount"), phrase("formLine")];
  const cells = ({ line, cents }: { line: string; cents: number }): CsvRow => [formLineName(line), { cents }, line];
  const { incomeCents, deductibleCents } = report.totals;
  const totals = [
    ...report.formLines.map(cells),
    [phrase("totalIncome"), dollars(incomeCents)],
    [phrase("totalDeductions"), dollars(deductibleCents)],
    [phrase("incomeLessDeductions"), dollars(incomeCents - deductibleCents)],
  ];
  const form = taxForm(report, business.structure) ?? [];
  const formLines = form.flatMap(({ name, rows }) => [[phrase(name)], ...rows.map(cells)]);
  return [
    ...csvSection(phrase("byFormLine"), totals, header),
    ...csvSection(phrase(formFor(business.structure)), formLines, header),
  ];
}

function salesTaxRows({ salesTax, totals }: Report, { phrase }: AccountantWords): CsvRow[] {
  const figures: [AccountantPhrase, number | undefined][] = [
    ["collected", salesTax.collectedCents],
    ["credits", salesTax.itcCents],
    ["netTax", salesTax.netCents],
    ["qstCollected", salesTax.qst?.collectedCents],
    ["qstRefund", salesTax.qst?.refundCents],
    ["qstNet", salesTax.qst?.netCents],
    ["pstCollected", totals.pstCollectedCents || undefined],
    ["pstPaid", totals.pstPaidCents || undefined],
    ["unregisteredTax", totals.unregisteredTaxCents || undefined],
  ];
  const rows = figures.filter(([, cents]) => cents !== undefined).map(([key, cents]) => [phrase(key), dollars(cents)]);
  return csvSection(phrase("salesTax"), rows);
}

type Column<Item> = readonly [AccountantPhrase, (item: Item) => CsvCell];

function table<Item>(
  title: AccountantPhrase,
  items: readonly Item[],
  columns: readonly Column<Item>[],
  words: AccountantWords,
) {
  const rows = items.map((item) => columns.map(([, cell]) => cell(item)));
  const header = columns.map(([key]) => words.phrase(key));
  return csvSection(words.phrase(title), rows, header);
}

function periodRows(books: Books, range: DayRange, today: Day, words: AccountantWords): CsvRow[] {
  const periods = filingPeriods(books, today).filter(({ start, end }) => start <= range.end && end >= range.start);
  const gstColumns: Column<FilingPeriod>[] = [
    ["from", ({ start }) => start],
    ["to", ({ end }) => end],
    ["returnDue", ({ dueDate }) => dueDate],
    ["paymentDue", ({ paymentDueDate }) => paymentDueDate],
    ["status", ({ status, paidAt, filedAt }) => words.phrase(paidAt && !filedAt ? "paidNotFiled" : status)],
    ["line101", ({ figures }) => dollars(figures.salesCents)],
    ["line105", ({ figures }) => dollars(figures.collectedCents)],
    ["line108", ({ figures }) => dollars(figures.itcCents)],
    ["line109", ({ figures }) => dollars(figures.netCents)],
    ["changeSinceFiled", ({ difference }) => dollars(difference?.netCents)],
  ];
  const qstColumns: Column<FilingPeriod>[] = [
    ["qstCollected", ({ figures }) => dollars(figures.qst?.collectedCents)],
    ["qstRefund", ({ figures }) => dollars(figures.qst?.refundCents)],
    ["qstNet", ({ figures }) => dollars(figures.qst?.netCents)],
    ["qstChangeSinceFiled", ({ difference }) => dollars(difference?.qst?.netCents)],
  ];
  const hasQst = periods.some(({ figures }) => figures.qst);
  return table("periods", periods, hasQst ? [...gstColumns, ...qstColumns] : gstColumns, words);
}

function capitalRows(lines: readonly ReportLine[], words: AccountantWords): CsvRow[] {
  const columns: Column<ReportLine>[] = [
    ["date", ({ transaction }) => transaction.date],
    ["description", ({ transaction }) => transaction.description],
    ["category", ({ category }) => words.categoryName(category.id)],
    ["amount", ({ amounts }) => dollars(amounts.amountCents)],
    ["beforeTax", ({ amounts }) => dollars(capitalCents(amounts))],
    ["gstHst", ({ amounts }) => dollars(amounts.taxPaidCents + amounts.collectedCents)],
    ["businessUsePct", ({ businessUsePct }) => businessUsePct],
    ["credit", ({ amounts }) => dollars(amounts.itcCents)],
  ];
  return table("capital", lines, columns, words);
}

function leftOutRows(books: Books, report: Report, { phrase, categoryName }: AccountantWords): CsvRow[] {
  const tallies = talliesIn(books, report.range);
  const warned = report.warnings.flatMap((warning): CsvRow[] => {
    if (warning.type === "unsorted") return [[phrase("unsorted"), warning.count]];
    if (warning.type === "uncategorized") {
      const { amountCents } = totalOf(tallies.filter(({ category }) => !category));
      return [[phrase("uncategorized"), warning.count, dollars(amountCents)]];
    }
    if (warning.type !== "missing-record") return [];
    const { kind, taxYear, lineCount, unclaimedCents } = warning.missing;
    return [
      [
        `${phrase(kind === "home" ? "noHomeRecord" : "noVehicleRecord")} ${taxYear}`,
        lineCount,
        dollars(unclaimedCents),
      ],
    ];
  });
  const rows = [
    ...warned,
    ...(report.lacksTaxCount ? [[phrase("taxNotEntered"), report.lacksTaxCount]] : []),
    ...report.notCounted.map(({ category, lineCount, amounts }) => [
      categoryName(category.id),
      lineCount,
      dollars(amounts.amountCents),
    ]),
  ];
  return csvSection(phrase("leftOut"), rows, [phrase("description"), phrase("count"), phrase("amount")]);
}

function lineRows(books: Books, report: Report, words: AccountantWords): CsvRow[] {
  const { phrase, categoryName } = words;
  const accountNames = new Map(books.accounts.map(({ id, name }) => [id, name]));
  const directions = { income: phrase("moneyIn"), expense: phrase("moneyOut") };
  const qstColumns: Column<ReportLine>[] = [
    ["qstCollected", ({ amounts }) => dollars(amounts.qstCollectedCents)],
    ["qstRefund", ({ amounts }) => dollars(amounts.qstRefundCents)],
  ];
  const more: Column<ReportLine>[] = [
    ["direction", ({ portion }) => directions[portion.direction]],
    ["account", ({ transaction }) => accountNames.get(transaction.accountId) ?? null],
    ["useRecord", ({ use }) => use?.record?.name ?? null],
    ["sharePct", ({ use, isHalved }) => (use ? percentOf(use.share) : isHalved ? 50 : null)],
    ["income", ({ side, amounts }) => (side === "income" ? dollars(amounts.incomeCents) : null)],
    ["collected", ({ side, amounts }) => (side === "income" ? dollars(amounts.collectedCents) : null)],
    ["credit", ({ side, amounts }) => (side === "expense" ? dollars(amounts.itcCents) : null)],
    ...(report.salesTax.qst ? qstColumns : []),
    ["note", ({ transaction }) => transaction.note],
  ];
  const rows = reportLines(books, report.range).map((line) => [
    ...lineCells(line, books.business.structure, categoryName),
    ...more.map(([, cell]) => cell(line)),
  ]);
  return csvSection(phrase("lines"), rows, [...LINE_COLUMNS, ...more.map(([key]) => key)].map(phrase));
}

/** The fuller export, from which a T2125 or a Schedule 125 can be completed: totals and workings, then every line. */
export function accountantCsv(books: Books, range: DayRange, today: Day, words: AccountantWords): string {
  const report = buildReport(books, range);
  return csvText([
    ...aboutRows(books, range, today, words),
    ...formRows(books, report, words),
    ...salesTaxRows(report, words),
    ...periodRows(books, range, today, words),
    ...taxYearsTouching(range, books.business.fiscalYearStart).flatMap((year) => workingsRows(books, year, words)),
    ...capitalRows(capitalLines(books, range), words),
    ...leftOutRows(books, report, words),
    ...lineRows(books, report, words),
  ]);
}
