import type { Books } from "@tracker/core/books/books";
import { useMemo } from "react";
import { useToday } from "../hooks/use-today";
import type { Labels } from "./wording";

export function useLabels({ accounts, categories }: Books): Labels {
  const today = useToday();
  return useMemo(() => ({ accounts, categories, today }), [accounts, categories, today]);
}
