import { useCallback, useMemo, useState } from "react";
import { hapticTick } from "../device/haptics";

export interface Selection {
  /** Null unless the user is selecting. */
  readonly ids: ReadonlySet<string> | null;
  /** Starts selecting, with exactly these. */
  select(ids: readonly string[]): void;
  toggle(id: string): void;
  stop(): void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const select = useCallback((chosen: readonly string[]) => setIds(new Set(chosen)), []);
  const stop = useCallback(() => setIds(null), []);
  const toggle = useCallback((id: string) => {
    hapticTick();
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);
  return useMemo(() => ({ ids, select, toggle, stop }), [ids, select, toggle, stop]);
}
