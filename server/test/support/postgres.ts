import { execFile, execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { promisify } from "node:util";
import pg from "pg";

const DEBIAN = "/usr/lib/postgresql";

const debianFolders = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort().reverse() : [];

export const postgresFolder = [
  ...debianFolders.map((version) => join(DEBIAN, version, "bin")),
  ...process.env.PATH.split(delimiter),
].find((folder) => existsSync(join(folder, "initdb")));

export const hasPostgres = Boolean(process.env.TEST_DATABASE_URL || postgresFolder);

export async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as any;
  await once(server.close(), "close");
  return port;
}

export async function runOn(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync("id", [flag, "postgres"]));
  return { uid: id("-u"), gid: id("-g") };
}

/** A throwaway cluster on a free loopback port, unless TEST_DATABASE_URL names one in which databases can be made. */
export async function startPostgres() {
  if (process.env.TEST_DATABASE_URL) return { url: process.env.TEST_DATABASE_URL, stop: async () => {} };
  const folder = mkdtempSync(join(tmpdir(), "tracker-postgres-"));
  const owner = clusterOwner();
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const options = { ...owner, cwd: folder };
  const setUp = ["-D", folder, "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync"];
  await promisify(execFile)(join(postgresFolder, "initdb"), setUp, options);

  const port = await freePort();
  const run = ["-D", folder, "-h", "127.0.0.1", "-p", String(port), "-k", "", "-F"];
  const cluster = spawn(join(postgresFolder, "postgres"), run, { ...options, stdio: "ignore" });
  const exited = once(cluster, "exit");
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  while (!(await runOn(url, "select 1").catch(() => null))) {
    if (cluster.exitCode !== null) throw new Error("PostgreSQL did not start.");
    await pause(50);
  }
  return {
    url,
    async stop() {
      cluster.kill("SIGINT");
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
