import type { Day } from "@tracker/core/calendar/day";
import type { FieldProps } from "./Field";

export interface DateFieldProps extends FieldProps {
  /** Empty until a day is chosen. */
  value: Day | "";
  onChange: (day: Day | "") => void;
  /** These guide the picker. A typed date can lie outside them, so the form still checks. */
  earliest?: Day;
  latest?: Day;
  placeholder?: string;
}
