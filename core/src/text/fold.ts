const NOT_ASCII = /[^ -~]/;

/** Lower case without accents, so that "Café" and "CAFE" compare equal. */
export function foldText(text: string): string {
  const lower = text.toLowerCase();
  if (!NOT_ASCII.test(lower)) return lower;
  return lower
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/œ/g, "oe")
    .replace(/[‘’]/g, "'");
}
