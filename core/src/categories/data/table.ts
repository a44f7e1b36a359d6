import type { BuiltInCategoryId } from "../catalogue";

/** `none` is for shops that sell everything and for costs that are usually personal: they get no suggestion. */
export type Verdict = BuiltInCategoryId | "none";

/**
 * Names by category, separated by commas or line ends. Case, accents, spaces and punctuation play no part in matching.
 *
 * - `Petro-Canada|petrocan`: the display name, then other spellings that banks use.
 * - `~Bell`: also an ordinary word or surname, so it counts only when it is the payee's whole name.
 */
export type NameTable = Partial<Record<Verdict, string>>;
