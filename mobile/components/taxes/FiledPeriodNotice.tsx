import type { Change } from "@tracker/core/books/change";
import { filedPeriodEffects } from "@tracker/core/sales-tax/filed-effects";
import { useMemo } from "react";
import { Notice } from "@/components/ui/Notice";
import { useToday } from "@/lib/hooks/use-today";
import { useBooks, useBooksStatus } from "@/lib/store/books";
import { differenceWords } from "./difference-words";

/** Says by how much each filed return would be off if the changes were saved. */
export function FiledPeriodNotice({ changes }: { changes: readonly Change[] }) {
  const books = useBooks();
  const today = useToday();
  const isComplete = useBooksStatus(({ complete }) => complete);
  const effects = useMemo(
    () => (isComplete ? filedPeriodEffects(books, changes, today) : []),
    [isComplete, books, changes, today],
  );
  return effects.map((effect) => <Notice key={effect.period.id} text={differenceWords(effect, "would")} />);
}
