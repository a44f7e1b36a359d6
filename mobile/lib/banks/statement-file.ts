import type { StatementReader } from "@tracker/core/statements/read-statement";
import {
  type FileProblem,
  MAX_STATEMENT_BYTES,
  type Statement,
  StatementRefusal,
} from "@tracker/core/statements/statement";
import { pickFile } from "../device/pick-file";
import { currentDay } from "../hooks/use-today";
import { loadReader } from "./load-reader";

export interface StatementFile {
  name: string;
  read: StatementReader;
  /** As read with no choices made. */
  asFound: Statement;
}

export interface FileRefusal {
  problem: FileProblem | "not_opened";
  line?: number;
}

/** Reading holds the thread, so what was just put on screen is drawn first. */
const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** Resolves with nothing if the user cancels the picker. */
export async function pickStatement(
  onPicked: (name: string) => void,
): Promise<StatementFile | FileRefusal | undefined> {
  try {
    const picked = await pickFile(MAX_STATEMENT_BYTES);
    if (!picked) return undefined;
    if (!picked.bytes) return { problem: "over_20_mb" };
    onPicked(picked.name);
    const [{ openStatement }] = await Promise.all([loadReader(), afterPaint()]);
    const read = openStatement(picked.bytes);
    return { name: picked.name, read, asFound: read(currentDay()) };
  } catch (fault) {
    return fault instanceof StatementRefusal ? fault : { problem: "not_opened" };
  }
}
