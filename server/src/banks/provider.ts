import type { BankRow, LinkCompletion, LinkStart, LinkSync } from "@tracker/core/banks/link-wire";
import type { LinkHandle } from "./bank-file";

export interface BankLinkProvider {
  readonly id: string;
  readonly name: string;
  /** What the user has to bring to `complete`. */
  readonly asks: Omit<LinkStart, "linkId">;
  /** Links or relinks. A retry after a lost reply gives the same accounts. */
  complete(link: LinkHandle, setupToken: string | undefined): Promise<Omit<LinkCompletion, "linkId">>;
  sync(link: LinkHandle): Promise<LinkSync>;
}

/** From a bank's signed amount, in which money in is positive. */
export function amountFields(cents: number): Pick<BankRow, "amountCents" | "direction"> {
  return { amountCents: Math.abs(cents), direction: cents > 0 ? "income" : "expense" };
}
