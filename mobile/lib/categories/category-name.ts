import type { Category } from "@tracker/core/categories/catalogue";
import { i18n } from "@/lib/i18n";

export const categoryName = ({ own, builtInId }: Category): string =>
  own?.label ?? i18n.t(`categories.names.${builtInId}`);
