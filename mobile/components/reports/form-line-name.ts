import type { FormName } from "@tracker/core/reports/tax-form";
import type { TFunction } from "i18next";

/** A line's name on the T2125, unless Schedule 125 has a name of its own for that number. */
export function formLineName(t: TFunction, form: FormName, line: string): string {
  return t([`reports.lines.${form}.${line}`, `reports.lines.t2125.${line}`], { defaultValue: line });
}
