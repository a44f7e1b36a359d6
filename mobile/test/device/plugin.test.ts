import { execFileSync } from "node:child_process";
import { join } from "node:path";
import withPrivateCache from "../../plugins/with-private-cache";

async function modified(mod: string, modResults: unknown) {
  const config = withPrivateCache({ name: "App", slug: "app", _internal: { projectRoot: __dirname } });
  return (await config.mods.android[mod]({ ...config, modResults, modRequest: {} })).modResults;
}

test("Android's storage gets room for years of books", async () => {
  const property = { type: "property", key: "AsyncStorage_db_size_in_MB" };
  expect(await modified("gradleProperties", [{ ...property, value: "6" }])).toEqual([{ ...property, value: "200" }]);
});

test("Android's backups and transfers leave out the cache", async () => {
  const application = [{ $: { "android:name": ".MainApplication", "android:allowBackup": "true" } }];
  const { manifest } = await modified("manifest", { manifest: { application } });
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");

  const rules = manifest.application[0].$["android:dataExtractionRules"].replace("@", "");
  const file = require.resolve("expo-secure-store/package.json").replace("package.json", "android/src/main/res/");
  const included = require("node:fs")
    .readFileSync(`${file}${rules}.xml`, "utf8")
    .matchAll(/<include domain="(\w+)"/g);
  expect([...included].map(([, domain]) => domain)).toEqual(["sharedpref", "sharedpref"]);
});

test("with every plugin applied, the apps ask for no push, Face ID or access to files", () => {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const options = { cwd: join(__dirname, "../.."), env: { ...process.env, EXPO_OFFLINE: "1" } };
  const { ios, android } = JSON.parse(execFileSync(process.execPath, command, options).toString())._internal.modResults;
  expect(ios.entitlements).toEqual({});
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
  const asked = android.manifest.manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");
  expect(asked.map(({ $ }) => $["android:name"].split(".").at(-1)).sort()).toEqual(["INTERNET", "VIBRATE"]);
});
