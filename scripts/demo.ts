import { localDay } from "@tracker/core/calendar/day";
import { randomUUID } from "node:crypto";
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runCommand } from "../server/src/run-command";
import { demoRecords } from "./support/demo-books";
import { startLocalServer } from "./support/local-server";
import { buildWebApp, WEB_DIR } from "./support/web-build";

const EMAIL = "demo@example.com";

/** A copy of the web app whose page names the demo's user, which the sign-in screen then uses. */
function webAppSignedInWith(password: string): string {
  const folder = mkdtempSync(join(tmpdir(), "expense-tracker-demo-"));
  cpSync(WEB_DIR, folder, { recursive: true });
  const page = join(folder, "index.html");
  const tag = `<meta name="demo-user" data-email="${EMAIL}" data-password="${password}" />`;
  writeFileSync(page, readFileSync(page, "utf8").replace("</head>", `${tag}</head>`));
  process.on("exit", () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

runCommand("The demo did not start", async () => {
  buildWebApp();
  const password = randomUUID();
  const server = await startLocalServer({ WEB_DIR: webAppSignedInWith(password), PORT: process.env.PORT ?? "0" });
  const { token } = await server.signUp(EMAIL, password);
  await server.upload(token, demoRecords(localDay(new Date())));
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => void server.close());
  console.log(`The demo is at ${server.url}\nIts books are made up, and are thrown away when you stop it.`);
});
