import type { ImportChoices } from "@tracker/core/statements/choices";
import {
  type Destinations,
  rememberedChoices,
  suggestDestinations,
} from "@tracker/core/statements/import/destinations";
import { planImport, totalsOf } from "@tracker/core/statements/import/plan";
import type { StatementAccount } from "@tracker/core/statements/statement";
import { useMemo, useState } from "react";
import { currentDay } from "../hooks/use-today";
import { i18n } from "../i18n";
import { currentBooks, versionOf } from "../store/books";
import type { StatementFile } from "./statement-file";

export function newAccountName(institution: string, { type, key }: StatementAccount): string {
  if (!institution && !key) return i18n.t("statements.account.unnamed");
  return `${institution} ${i18n.t(`accounts.types.${type}`)}`.trim();
}

/** Works from the books as they are at each of the user's choices, so the preview never shifts by itself. */
function workOut(file: StatementFile, startedFrom: string | undefined, picked: Destinations, made?: ImportChoices) {
  const books = currentBooks();
  const suggested = suggestDestinations(books, file.asFound, versionOf, startedFrom);
  const choices = made ?? rememberedChoices(books, file.asFound.layoutKey, { ...suggested, ...picked });
  const statement = Object.keys(choices).length > 0 ? file.read(currentDay(), choices) : file.asFound;
  const destinations = { ...suggestDestinations(books, statement, versionOf, startedFrom), ...suggested, ...picked };
  const nameOf = (source: StatementAccount) => newAccountName(statement.institution, source);
  return { choices, plan: planImport(books, statement, { destinations, versionOf, nameOf }) };
}

/** What importing a file would save, and the ways in which the user can change that. */
export function useImportDraft(file: StatementFile, startedFrom: string | undefined) {
  const [picked, setPicked] = useState<Destinations>({});
  const [made, choose] = useState<ImportChoices>();
  const [leftOut, setLeftOut] = useState<ReadonlySet<string>>(new Set());
  const { choices, plan } = useMemo(() => workOut(file, startedFrom, picked, made), [file, startedFrom, picked, made]);
  const rows = useMemo(
    () => plan.rows.filter(({ id }) => !(leftOut.has(id) && plan.lookalikes.has(id))),
    [plan, leftOut],
  );
  const totals = useMemo(() => totalsOf(rows), [rows]);
  const sendTo = (sourceKey: string, accountId: string | undefined) => setPicked({ ...picked, [sourceKey]: accountId });
  return { plan, rows, totals, choices, choose, sendTo, leftOut, setLeftOut };
}

export type ImportDraft = ReturnType<typeof useImportDraft>;
