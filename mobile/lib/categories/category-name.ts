import type { Category } from "@tracker/core/categories/catalogue";
import { i18n } from "@/lib/i18n";

// An export names the category of every line, and looking a name up is most of what a line costs.
const names = new Map<Category["builtInId"], string>();
i18n.on("languageChanged", () => names.clear());

export function categoryName({ own, builtInId }: Category): string {
  if (own) return own.label;
  const name = names.get(builtInId) ?? i18n.t(`categories.names.${builtInId}`);
  names.set(builtInId, name);
  return name;
}
