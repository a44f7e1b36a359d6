import type { Books } from "../books/books";
import { type Change, edit } from "../books/change";
import { type FilingPeriod, periodStatus } from "./periods";
import type { ReturnFigures } from "./return-figures";

type Marks = Pick<FilingPeriod, "filedAt" | "paidAt">;

// An unmarked period's record stays, and no longer counts: deleting it would keep its derived id from being used again.
function savePeriod(books: Books, period: FilingPeriod, marks: Marks, figures: ReturnFigures): Change[] {
  const { id, start, end, dueDate, paymentDueDate, hasEnded } = period;
  return [
    edit("taxPeriod", {
      ...books.taxPeriods.find((stored) => stored.id === id),
      id,
      businessId: books.business.id,
      start,
      end,
      dueDate,
      paymentDueDate,
      ...marks,
      status: periodStatus({ ...marks, hasEnded }),
      salesCents: figures.salesCents,
      collectedCents: figures.collectedCents,
      itcCents: figures.itcCents,
      qstCollectedCents: figures.qst?.collectedCents ?? null,
      qstRefundCents: figures.qst?.refundCents ?? null,
    }),
  ];
}

/** Marks a period Filed at an ISO time, keeping the figures that the books give now. Null takes the mark back. */
export function setFiled(books: Books, period: FilingPeriod, filedAt: string | null): Change[] {
  return savePeriod(books, period, { filedAt, paidAt: period.paidAt }, period.current);
}

/** Marks a period Paid at an ISO time. Null takes the mark back. Filed figures stay as they were filed. */
export function setPaid(books: Books, period: FilingPeriod, paidAt: string | null): Change[] {
  return savePeriod(books, period, { filedAt: period.filedAt, paidAt }, period.figures);
}
