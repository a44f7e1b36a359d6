import type { Books } from "../books/books";
import type { CategoryTotal } from "../deductions/category-totals";
import { businessQuantity, type RecordShare } from "../deductions/use-share";
import type { VehicleLimit } from "../deductions/vehicle-limits";
import type { VehicleChart, VehicleWorksheet } from "../deductions/vehicle-worksheet";
import { type HomeWorksheet, yearEndOf } from "../deductions/year-end";
import { type Fraction, percentOf, scaleCents } from "../money/fraction";
import { type AccountantPhrase, type AccountantWords, csvSection } from "./accountant-words";
import type { CsvCell, CsvRow } from "./csv";

const toThousandths = (quantity: Fraction) => scaleCents(1_000, quantity) / 1_000;

/** The Part 7 and Chart A worksheets of one tax year, as rows of a label and a figure. */
export function workingsRows(books: Books, taxYear: number, { phrase, categoryName }: AccountantWords): CsvRow[] {
  const stated = (key: AccountantPhrase, value: CsvCell | undefined): CsvRow[] =>
    value === null || value === undefined ? [] : [[phrase(key), value]];
  const money = (key: AccountantPhrase, cents: number): CsvRow => [phrase(key), { cents }];
  const costRows = (costs: readonly CategoryTotal[]): CsvRow[] =>
    costs.map(({ category, amounts }) => [categoryName(category.id), { cents: amounts.businessCostCents }]);

  function recordRows({ record, share }: RecordShare): CsvRow[] {
    const isHome = record.kind === "home";
    const unit = isHome ? phrase(record.areaUnit ?? "m2") : null;
    if (record.awaiting) return [[phrase(record.kind), record.name ?? null, phrase("awaitingKm")]];
    const vehicleKm = record.usesLogbook ? "logbookKm" : "businessKm";
    return [
      [phrase(record.kind), record.name ?? null],
      ...stated("from", record.startDate),
      ...stated("to", record.endDate),
      [phrase(isHome ? "businessArea" : vehicleKm), toThousandths(businessQuantity(record, books.trips)), unit],
      [phrase(isHome ? "totalArea" : "totalKm"), record.totalQty, unit],
      ...(isHome ? stated("hoursPerWeek", record.hoursPerWeek) : []),
      [phrase("sharePct"), percentOf(share), isHome && record.qualifies === false ? phrase("doesNotQualify") : null],
    ];
  }

  function homeRows(home: HomeWorksheet): CsvRow[] {
    if (!home.homes.length && !home.costs.length && !home.carriedInCents) return [];
    const limit = [
      money("carriedIn", home.carriedInCents),
      money("available", home.availableCents),
      money("noLossLimit", home.limitCents),
    ];
    return [
      ...home.homes.flatMap(recordRows),
      ...costRows(home.costs),
      money("totalCosts", home.costCents),
      ...(home.missing ? [money("withoutRecord", home.missing.unclaimedCents)] : []),
      money("personalPart", home.personalPartCents),
      money("businessPart", home.deductibleCents),
      ...(home.isLimited ? limit : []),
      money("claim", home.claimCents),
      ...(home.isLimited ? [money("carriedOut", home.carriedOutCents)] : []),
    ];
  }

  const limitRows = (limit: VehicleLimit): CsvRow[] => [
    [...money(`${limit.kind}Limit`, limit.limitCents), limit.isProvisional ? phrase("provisional") : null],
    [phrase("allowedPct"), percentOf(limit.allowed)],
    money("overLimit", limit.overLimitCents),
  ];

  const chartRows = (chart: VehicleChart): CsvRow[] => [
    ...recordRows(chart),
    ...costRows(chart.costs),
    money("totalCosts", chart.costCents),
    money("businessPart", chart.businessShareCents),
    ...chart.limits.flatMap(limitRows),
    ...costRows(chart.inFull),
    money("claim", chart.claimCents),
  ];

  function vehicleRows({ vehicles, inFullWithoutVehicle, claimCents }: VehicleWorksheet): CsvRow[] {
    const rows = [...vehicles.flatMap(chartRows), ...costRows(inFullWithoutVehicle)];
    return rows.length ? [...rows, money("allVehicles", claimCents)] : [];
  }

  const { home, vehicle } = yearEndOf(books, taxYear);
  return [
    ...csvSection(`${phrase("homeYear")} ${taxYear}`, homeRows(home)),
    ...csvSection(`${phrase("vehicleYear")} ${taxYear}`, vehicleRows(vehicle)),
  ];
}
