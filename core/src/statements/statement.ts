import type { Day } from "../calendar/day";
import type { AccountType } from "../records/account";
import type { Direction } from "../records/transaction";
import type { DateOrder, ImportChoices } from "./choices";

export const MAX_STATEMENT_BYTES = 20 * 1024 * 1024;

export type StatementFormat = "csv" | "ofx";

/** One of the bank's accounts, as far as the file describes it. */
export interface StatementAccount {
  /** The same in every download of this account. Empty when the file gives no account number. */
  readonly key: string;
  readonly mask: string;
  readonly type: AccountType;
}

export interface StatementRow {
  readonly line: number;
  readonly account: StatementAccount;
  readonly date: Day;
  readonly description: string;
  readonly amountCents: number;
  readonly direction: Direction;
  /** OFX's FITID, which banks repeat on different rows. */
  readonly bankId?: string;
}

type RoutineSkip = "foreign-currency" | "pending" | "declined" | "zero-amount" | "future-date" | "balance";

export type RowProblem =
  | "bad_date"
  | "too_old"
  | "bad_amount"
  | "no_amount"
  | "two_amounts"
  | "too_large"
  | "extra_columns"
  | "no_direction"
  | "bad_row";

export interface UnreadableRow {
  readonly line: number;
  readonly reason: "unreadable";
  readonly problem: RowProblem;
  readonly value: string;
}

export type SkippedRow = { readonly line: number; readonly reason: RoutineSkip } | UnreadableRow;

/** A date that can be read in more than one way, with the day that each order makes of it. */
export interface DoubtfulDate {
  readonly line: number;
  readonly value: string;
  readonly days: readonly { readonly order: DateOrder; readonly day: Day | undefined }[];
  readonly readAs: DateOrder;
}

export interface TableShape {
  readonly columns: readonly { readonly name: string; readonly example: string }[];
  readonly assigned: NonNullable<ImportChoices["columns"]>;
}

export interface Statement {
  readonly format: StatementFormat;
  /** Tells one download layout from another, so that choices are reused only where they fit. */
  readonly layoutKey: string;
  /** Empty unless the layout is a known bank's. */
  readonly institution: string;
  readonly rows: readonly StatementRow[];
  readonly skipped: readonly SkippedRow[];
  /** Whether a positive figure in the file was read as money out. */
  readonly outIsPositive: boolean;
  readonly doubtfulDate?: DoubtfulDate;
  /** What the file leaves open. Its rows must not be saved until the user has answered. */
  readonly question?: "dateOrder" | "signs";
  readonly table?: TableShape;
}

export type FileProblem =
  | "over_20_mb"
  | "empty"
  | "pdf"
  | "workbook"
  | "picture"
  | "not_a_statement"
  | "no_transactions"
  | "cut_short"
  | "unclosed_quote"
  | "two_layouts"
  | "dates_rewritten"
  | "dates_as_numbers";

/** The whole file is refused. */
export class StatementRefusal extends Error {
  constructor(
    readonly problem: FileProblem,
    readonly line?: number,
  ) {
    super(problem);
  }
}
