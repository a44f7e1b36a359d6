import type { Books } from "@tracker/core/books/books";
import { categoriesById, type Category, formLineOf } from "@tracker/core/categories/catalogue";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useBooks } from "@/lib/store/books";
import { categoryName } from "./category-name";

const selectCategories = (books: Books) => categoriesById(books.categories);
const selectStructure = (books: Books) => books.business.structure;

export const useCategories = (): ReadonlyMap<string, Category> => useBooks(selectCategories);

/** Returns a function from a category's id to its name. Null, or an id that is gone, is "Uncategorized". */
export function useCategoryNames(): (id: string | null | undefined) => string {
  const { t } = useTranslation();
  const categories = useCategories();
  return useCallback(
    (id) => {
      const category = categories.get(id ?? "");
      return category ? categoryName(category) : t("common.uncategorized");
    },
    [categories, t],
  );
}

/** A category's T2125 line or Schedule 125 code, alone and in words. Both are empty if it is on no line. */
export function useFormLine(category: Category | undefined): { line: string; inWords: string } {
  const { t } = useTranslation();
  const structure = useBooks(selectStructure);
  const line = category ? formLineOf(category, structure) : "";
  const form = structure === "incorporated" ? "gifi" : "t2125";
  return { line, inWords: line && t(`categories.line.${form}`, { line }) };
}
