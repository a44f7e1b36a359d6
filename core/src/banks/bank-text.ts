import { MAX_DESCRIPTION_LENGTH } from "../records/fields";

const UNDESCRIBED = "—";
const GAPS = /[\s\u0000-\u001f\u007f-\u009f\u200b]+/g;

/** A bank's text as one line that fits a description. It is shortened, never refused. */
export function fitDescription(text: string): string {
  const line = text.replace(GAPS, " ").trim().normalize("NFC");
  if (line.length <= MAX_DESCRIPTION_LENGTH) return line || UNDESCRIBED;
  return `${line.slice(0, MAX_DESCRIPTION_LENGTH - 1).replace(/[\ud800-\udbff]$/, "")}…`;
}

/** Joins what several fields say about one row, leaving out a field that another repeats. */
export function joinTexts(texts: readonly string[]): string {
  return texts.reduce((joined, text) => {
    if (joined.includes(text)) return joined;
    return text.includes(joined) ? text : `${joined} ${text}`;
  }, "");
}
