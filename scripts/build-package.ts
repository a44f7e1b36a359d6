import { buildSync } from "esbuild";
import { join } from "node:path";
import { dependencies } from "../package.json";
import { ROOT } from "./support/project";
import { buildWebApp } from "./support/web-build";

buildWebApp();
buildSync({
  entryPoints: [join(__dirname, "installed-command.ts")],
  outfile: join(ROOT, "dist", "command.cjs"),
  bundle: true,
  platform: "node",
  target: "node20",
  banner: { js: "#!/usr/bin/env node" },
  // The root's own dependencies hold native code, so they are installed and not bundled.
  external: [...Object.keys(dependencies), "pg-native"],
  logLevel: "warning",
});
