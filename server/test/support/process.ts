import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { buildSync } from "esbuild";
import { signInAt } from "./api";
import { afterThisTest } from "./clean-up";
import { postgresFolder } from "./postgres";

const ROOT = join(__dirname, "../../..");
let bundles;

// Bundled, as in the installed package. It also starts several times faster than through tsx.
beforeAll(() => {
  bundles = mkdtempSync(join(tmpdir(), "tracker-bundles-"));
  buildSync({
    entryPoints: ["main", "backup-command"].map((name) => join(ROOT, `server/src/${name}.ts`)),
    outdir: bundles,
    bundle: true,
    platform: "node",
    external: ["better-sqlite3", "@node-rs/argon2", "pg-native"],
  });
});
afterAll(() => rmSync(bundles, { recursive: true, force: true }));

export function launch(name, env, args = []) {
  const PATH = [postgresFolder, process.env.PATH].filter(Boolean).join(delimiter);
  const child = spawn(process.execPath, [join(bundles, `${name}.js`), ...args], {
    env: { PATH, NODE_PATH: join(ROOT, "node_modules"), ...env },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));
  const exited = once(child, "close").then(([code]) => ({ code, output }));
  const stop = (signal) => (child.kill(signal), exited);
  afterThisTest(() => stop("SIGKILL"));
  return {
    exited,
    stop,
    async printed(pattern) {
      while (!pattern.test(output)) {
        if (child.exitCode !== null) throw new Error(`It ended with: ${output}`);
        await pause(5);
      }
      return pattern.exec(output)[1];
    },
  };
}

export async function serveApart(env) {
  const server = launch("main", env);
  const url = await server.printed(/Listening on (\S+)\n/);
  const codeFor = (email) => server.printed(new RegExp(`Sign-in code for ${email}: (\\d{6})\n`));
  return { ...server, url, signIn: (email?, password?) => signInAt(url, codeFor, email, password) };
}
