// The rules again, as plainly as they can be written: no cache, no tallies, and none of the app's arithmetic.
import BigNumber from "bignumber.js";
import { BUILT_IN_CATEGORIES } from "@tracker/core/categories/catalogue";

const Exact = BigNumber.clone({ DECIMAL_PLACES: 0, ROUNDING_MODE: BigNumber.ROUND_HALF_UP });
const product = (...factors) => factors.reduce((result, factor) => result.times(factor), new Exact(1));
const rounded = (top, bottom) => top.div(bottom).toNumber() + 0;
const sum = (items, value) => items.reduce((total, item) => total + value(item), 0);

const SALES_TAX = { AB: 5, BC: 12, ON: 13, QC: 14.975 };
const LIMITS = {
  2021: { lease: 800, interest: 300, ceiling: 30000 },
  2023: { lease: 950, interest: 300, ceiling: 36000 },
  2024: { lease: 1050, interest: 350, ceiling: 37000 },
  2025: { lease: 1100, interest: 350, ceiling: 38000 },
  2026: { lease: 1100, interest: 350, ceiling: 39000 },
};

const DAY_MS = 86_400_000;

export function referenceRange({ fiscalYearStart }, year) {
  const startYear = fiscalYearStart === "01-01" ? year : year - 1;
  const end = new Date(Date.parse(`${startYear + 1}-${fiscalYearStart}`) - DAY_MS).toISOString().slice(0, 10);
  return { start: `${startYear}-${fiscalYearStart}`, end };
}

function share(record) {
  if (!record || record.qualifies === false) return { top: product(0), bottom: product(1) };
  return { top: product(record.businessQty, record.hoursPerWeek ?? 168), bottom: product(record.totalQty, 168) };
}

function recordFor(line, records) {
  const named = records.find(({ id }) => id === line.useRecordId);
  const inUse = records.filter((r) => !(line.date < r.startDate) && !(line.date > r.endDate));
  const byShare = (a, b) =>
    share(a)
      .top.times(share(b).bottom)
      .comparedTo(share(b).top.times(share(a).bottom));
  return named ?? inUse.sort(byShare)[0];
}

function figure({ business, useRecords }, year, line) {
  const { kind, rule } = BUILT_IN_CATEGORIES.find(({ id }) => id === line.categoryId);
  const figures = { ...line, rule, income: 0, deductible: 0, collected: 0, itc: 0, qstCollected: 0, qstRefund: 0 };
  if (rule === "none") return figures;
  const sign = kind === line.direction ? 1 : -1;
  const registered =
    business.salesTaxRegistered &&
    line.date >= business.registrationDate &&
    !(line.date > business.registrationEndDate);
  const gst = registered ? sign * line.gstHstCents : 0;
  const qst = registered && business.province === "QC" ? sign * line.pstCents : 0;
  if (kind === "income") {
    const income = rule === "plain" ? sign * (line.amountCents - line.pstCents) - gst : 0;
    return { ...figures, income, collected: gst, qstCollected: qst };
  }
  if (rule === "vehicle-purchase") return figures;
  if (rule === "equipment") return line.businessUsePct > 50 ? { ...figures, itc: gst, qstRefund: qst } : figures;

  const record = recordFor(
    line,
    useRecords.filter((r) => r.kind === rule && r.taxYear === year),
  );
  const { top, bottom } = { plain: { top: 1, bottom: 1 }, half: { top: 1, bottom: 2 } }[rule] ?? share(record);
  const part = (cents) => rounded(product(cents, line.businessUsePct, top), product(100, bottom));
  const untaxed = sign * (line.amountCents - line.gstHstCents - line.pstCents) * line.businessUsePct;
  const deductible = part(sign * line.amountCents - gst - qst);
  return { ...figures, record, untaxed, deductible, itc: part(gst), qstRefund: part(qst) };
}

function overLimit(business, record, kind, lines) {
  const range = referenceRange(business, record.taxYear);
  const first = Math.max(Date.parse(range.start), Date.parse(record.startDate ?? range.start));
  const last = Math.min(Date.parse(range.end), Date.parse(record.endDate ?? range.end));
  const days = Math.max((last - first) / DAY_MS + 1, 0);
  const limits = LIMITS[record.acquiredYear ?? record.taxYear];
  const own = lines.filter((line) => line.record === record && line.categoryId === `vehicle-${kind}`);
  const cost = sum(own, (line) => line.untaxed);

  const allowed = [[product(1), product(1)]];
  if (cost > 0) allowed.push([product(limits[kind], 100, 100, days), product(30, cost)]);
  if (kind === "lease" && record.listPriceCents) {
    allowed.push([
      product(limits.ceiling, 100, new Exact(100).plus(SALES_TAX[business.province])),
      product(85, record.listPriceCents),
    ]);
  }
  const [top, bottom] = allowed.sort(([a, b], [c, d]) => a.times(d).comparedTo(c.times(b)))[0];
  return rounded(
    product(
      sum(own, (line) => line.deductible),
      bottom.minus(top),
    ),
    bottom,
  );
}

export function referenceYear(records, year, carriedFromBefore) {
  const { business, useRecords, transactions } = records;
  const { start, end } = referenceRange(business, year);
  const lines = transactions
    .filter(({ date }) => start <= date && date <= end)
    .flatMap((transaction) => (transaction.parts ?? [transaction]).map((part) => ({ ...part, date: transaction.date })))
    .filter(({ classification, categoryId }) => classification === "business" && categoryId)
    .map((line) => figure(records, year, line));
  const total = (key) => sum(lines, (line) => line[key]);

  const own = (kind) => useRecords.filter((record) => record.kind === kind && record.taxYear === year);
  const over = sum(
    own("vehicle").filter(({ passenger }) => passenger !== false),
    (record) => overLimit(business, record, "interest", lines) + overLimit(business, record, "lease", lines),
  );
  const home = sum(lines, (line) => (line.rule === "home" ? line.deductible : 0));
  const before = total("income") - (total("deductible") - home) + over;
  const typed = own("home").filter(({ carriedInCents }) => carriedInCents !== undefined);
  const isCorporation = business.structure === "incorporated";
  const carriedIn = isCorporation
    ? 0
    : typed.length
      ? sum(typed, (record) => record.carriedInCents)
      : carriedFromBefore;
  const qualifies = own("home").some((record) => record.qualifies !== false);
  const claim = isCorporation ? home : qualifies ? Math.min(home + carriedIn, Math.max(before, 0)) : 0;

  return {
    totals: {
      incomeCents: total("income"),
      deductibleCents: total("deductible"),
      collectedCents: total("collected"),
      itcCents: total("itc"),
      qstCollectedCents: total("qstCollected"),
      qstRefundCents: total("qstRefund"),
    },
    yearEnd: {
      vehicle: { overLimitCents: over },
      home: { claimCents: claim, carriedOutCents: home + carriedIn - claim },
      netIncomeCents: before - claim,
    },
  };
}
