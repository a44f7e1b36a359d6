import { previewBooks } from "@tracker/core/books/preview";
import { aTransaction } from "../support/records";

export const ONTARIO = { kind: "rate", province: "ON", both: false };

export const fromBank = (fields = {}) =>
  aTransaction({
    origin: "linked",
    description: "PETRO-CANADA #4412 TORONTO ON",
    classification: "unsorted",
    categoryId: null,
    ...fields,
  });

export const aPart = (fields = {}) => ({
  amountCents: 5650,
  direction: "expense",
  classification: "business",
  categoryId: "office",
  businessUsePct: 100,
  gstHstCents: 0,
  pstCents: 0,
  ...fields,
});

export const after = (books, changes, { id }) =>
  [...previewBooks(books, changes).transactionsByMonth.values()].flat().find((row) => row.id === id);
