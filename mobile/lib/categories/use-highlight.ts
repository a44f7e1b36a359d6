import type { Category } from "@tracker/core/categories/catalogue";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";
import type { CategorySection } from "./sections";

interface Options {
  /** Otherwise nothing is highlighted until an arrow is pressed, so that a stray Enter picks nothing. */
  startsOnFirst: boolean;
  enabled: boolean;
  onChoose: (category: Category) => void;
}

/** The entry that Enter picks, which the up and down arrows move. */
export function useHighlight(sections: readonly CategorySection[], { startsOnFirst, enabled, onChoose }: Options) {
  const [movedTo, setMovedTo] = useState<number>();
  const entries = sections.flatMap((section) => section.entries);
  const index = movedTo ?? (startsOnFirst ? 0 : -1);
  const highlighted = entries[index];

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const target = event.target as HTMLElement;
    const search = target.closest('[role="dialog"]')?.querySelector<HTMLElement>('[role="searchbox"]');
    if (!search || event.isComposing) return;
    if (event.key === "ArrowDown" || event.key === "ArrowUp") {
      setMovedTo(Math.max(0, Math.min(entries.length - 1, index + (event.key === "ArrowDown" ? 1 : -1))));
      search.focus();
    } else if (event.key === "Enter" && target === search) {
      if (highlighted && !event.repeat) onChoose(highlighted.category);
    } else return;
    event.preventDefault();
    event.stopPropagation();
  });

  useEffect(() => {
    if (!enabled || Platform.OS !== "web") return;
    // A text field keeps its key presses from bubbling.
    document.addEventListener("keydown", onKey, true);
    return () => document.removeEventListener("keydown", onKey, true);
  }, [enabled]);

  return { highlighted, reset: () => setMovedTo(undefined) };
}
