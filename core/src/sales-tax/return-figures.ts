// Net tax is what was collected less the input tax credits: Excise Tax Act 225.
import type { TaxPeriod } from "../records/tax-period";

export interface QstFigures {
  readonly collectedCents: number;
  readonly refundCents: number;
  /** Below zero it is a refund. */
  readonly netCents: number;
}

/** The lines of a GST/HST return. */
export interface ReturnFigures {
  /** Line 101. */
  readonly salesCents: number;
  /** Line 105. */
  readonly collectedCents: number;
  /** Line 108. */
  readonly itcCents: number;
  /** Line 109. Below zero it is a refund. */
  readonly netCents: number;
  /** Set for a Quebec registrant. It never enters the lines above. */
  readonly qst: QstFigures | null;
}

type ReturnInputs = Pick<TaxPeriod, "collectedCents" | "itcCents" | "qstCollectedCents" | "qstRefundCents"> & {
  salesCents: number;
};

export function returnFigures(inputs: ReturnInputs, withQst: boolean): ReturnFigures {
  const { salesCents, collectedCents, itcCents } = inputs;
  const qst = { collectedCents: inputs.qstCollectedCents ?? 0, refundCents: inputs.qstRefundCents ?? 0 };
  return {
    salesCents,
    collectedCents,
    itcCents,
    netCents: collectedCents - itcCents,
    qst: withQst ? { ...qst, netCents: qst.collectedCents - qst.refundCents } : null,
  };
}

/** `now` less `before`, line by line, or null if no line differs. A move to or from Quebec is no difference. */
export function returnDifference(now: ReturnFigures, before: ReturnFigures): ReturnFigures | null {
  const inputs = {
    salesCents: now.salesCents - before.salesCents,
    collectedCents: now.collectedCents - before.collectedCents,
    itcCents: now.itcCents - before.itcCents,
    qstCollectedCents: now.qst && before.qst && now.qst.collectedCents - before.qst.collectedCents,
    qstRefundCents: now.qst && before.qst && now.qst.refundCents - before.qst.refundCents,
  };
  return Object.values(inputs).some(Boolean) ? returnFigures(inputs, inputs.qstCollectedCents !== null) : null;
}
