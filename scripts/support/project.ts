import { spawnSync, type SpawnSyncOptions } from "node:child_process";
import { createRequire } from "node:module";
import { join } from "node:path";

export const ROOT = join(__dirname, "..", "..");

/** Runs an installed package's script with this Node, and ends this process if it fails. */
export function runTool(script: string, args: readonly string[], options: SpawnSyncOptions = {}): void {
  const path = createRequire(join(ROOT, "mobile", "package.json")).resolve(script);
  const { status } = spawnSync(process.execPath, [path, ...args], { cwd: ROOT, stdio: "inherit", ...options });
  if (status !== 0) process.exit(status ?? 1);
}

export const EXPO = {
  script: "expo/bin/cli",
  cwd: join(ROOT, "mobile"),
  env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
};
