import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { EXPO_CLI, expoOptions, ROOT, runTool } from "./project";

export const WEB_DIR = join(ROOT, "dist", "web");

const STAMP = join(ROOT, "dist", "web.hash");
const SOURCES = [
  "package-lock.json",
  "core/src",
  "mobile/app.json",
  "mobile/app",
  "mobile/assets",
  "mobile/components",
  "mobile/index.ts",
  "mobile/lib",
];

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

function hashOfSources(): string {
  const hash = createHash("sha256");
  for (const file of SOURCES.flatMap((source) => filesUnder(join(ROOT, source))))
    hash.update(file).update(readFileSync(file));
  return hash.digest("hex");
}

/** Exports the web app to `WEB_DIR`, unless its sources are unchanged. */
export function buildWebApp(): void {
  const hash = hashOfSources();
  if (existsSync(join(WEB_DIR, "index.html")) && existsSync(STAMP) && readFileSync(STAMP, "utf8") === hash) return;
  console.error("Building the web app…");
  runTool(EXPO_CLI, ["export", "--platform", "web", "--output-dir", WEB_DIR], {
    ...expoOptions({ EXPO_OFFLINE: "1" }),
    stdio: ["ignore", "ignore", "inherit"],
  });
  writeFileSync(STAMP, hash);
}
