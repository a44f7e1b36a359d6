import { spawnSync, type SpawnSyncOptions } from "node:child_process";
import { createRequire } from "node:module";
import { join } from "node:path";

export const ROOT = join(__dirname, "..", "..");

export const toolPath = (script: string): string => createRequire(join(ROOT, "mobile", "package.json")).resolve(script);

/** Runs an installed package's script with this Node, and ends this process if it fails. */
export function runTool(script: string, args: readonly string[], options: SpawnSyncOptions = {}): void {
  const { status } = spawnSync(process.execPath, [toolPath(script), ...args], {
    cwd: ROOT,
    stdio: "inherit",
    ...options,
  });
  if (status !== 0) process.exit(status ?? 1);
}

export const EXPO_CLI = "expo/bin/cli";

export const expoOptions = (settings: Record<string, string>) => ({
  cwd: join(ROOT, "mobile"),
  env: { ...process.env, EXPO_NO_TELEMETRY: "1", ...settings },
});
