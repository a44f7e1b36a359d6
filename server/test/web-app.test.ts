import { mkdirSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { refusalOf, serve } from "./support/api";
import { scratchFolder } from "./support/clean-up";
import { newSqliteDatabase } from "./support/databases";

const HASH = "0123456789abcdef0123456789abcdef";
const BUNDLE = `/_expo/static/js/web/entry-${HASH}.js`;
const FONT = `/assets/.store/node_modules/@fonts/inter/Inter.${HASH}.ttf`;
const PAGE = "<!doctype html><title>Books</title>";

async function serveWebApp() {
  // An installed package often sits under a dot-folder.
  const parent = scratchFolder();
  const WEB_DIR = join(parent, ".cache", "web");
  const files = {
    "/index.html": PAGE,
    [BUNDLE]: "void 0;".repeat(1_000),
    [FONT]: "font",
    "/../outside.txt": "private",
  };
  for (const [path, contents] of Object.entries(files)) {
    mkdirSync(dirname(join(WEB_DIR, path)), { recursive: true });
    writeFileSync(join(WEB_DIR, path), contents);
  }
  return (await serve({ ...(await newSqliteDatabase()), WEB_DIR })).stranger;
}

test("a navigation to any screen gets the page, which is never cached blind", async () => {
  const { get } = await serveWebApp();
  for (const path of ["/", "/reports", "/transaction/a.b", "/assets", "/media"]) {
    await get(path).accept("text/html").expect(200, PAGE).expect("cache-control", "no-cache");
  }
});

test("hashed files are compressed and cached for good", async () => {
  const { get } = await serveWebApp();
  await get(BUNDLE)
    .expect(200)
    .expect("content-encoding", /gzip|br/)
    .expect("cache-control", /immutable/);
  await get(FONT)
    .expect(200)
    .expect("cache-control", /immutable/);
});

test("a missing file, a path outside the folder and an unknown call get JSON, not the page", async () => {
  const { get } = await serveWebApp();
  for (const path of ["/missing.js", "/..%2foutside.txt"]) expect(refusalOf(await get(path))).toBe("404 not_found");
  for (const path of ["/auth/nothing", "/records/transaction", "/links/a/b/c"]) {
    expect(refusalOf(await get(path).accept("text/html"))).toBe("404 not_found");
  }
  await get("/health").accept("text/html").expect(200, { status: "ok" }).expect("cache-control", "no-store");
});

test("the policy allows no inline script and no other host, and works over plain HTTP", async () => {
  const policy = (await (await serveWebApp()).get("/")).headers["content-security-policy"];
  expect(policy.split(";")).toEqual(expect.arrayContaining(["default-src 'self'", "script-src 'self'"]));
  expect(policy).not.toMatch(/https?:|\*|upgrade-insecure/);
});

test("a web app served from elsewhere may send and read the sync headers", async () => {
  const { url } = await serve(await newSqliteDatabase());
  const asked = { "access-control-request-method": "PUT", "access-control-request-headers": "authorization,x-history" };
  const { headers } = await fetch(`${url}/records/trip/a`, { method: "OPTIONS", headers: asked });
  expect(headers.get("access-control-allow-headers")).toBe("authorization,x-history");
  expect(headers.get("access-control-expose-headers")).toContain("x-history,x-server-time");
  expect(headers.get("access-control-allow-credentials")).toBeNull();
});
