import type { Category, CategoryGroup } from "@tracker/core/categories/catalogue";
import { useCallback, useState } from "react";

/** Which groups show their kinds. That of a kind that is already chosen starts open. */
export function useOpenedGroups(chosen?: Category) {
  const [opened, setOpened] = useState<readonly CategoryGroup[]>(
    chosen && chosen.id !== chosen.group ? [chosen.group] : [],
  );
  const toggle = useCallback(({ group }: Category) => {
    setOpened((groups) => (groups.includes(group) ? groups.filter((other) => other !== group) : [...groups, group]));
  }, []);
  return [opened, toggle] as const;
}
