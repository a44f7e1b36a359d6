import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { en } from "@/lib/i18n/locales/en";
import { fr } from "@/lib/i18n/locales/fr";

const flatten = (tree, path = ""): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

const [english, french] = [new Map(flatten(en)), new Map(flatten(fr))];

// French counts zero as singular, so it may show a count where English spells out "1".
const placeholders = (text, key) =>
  [...new Set(text.match(/{{\w+}}/g))]
    .filter((name) => !(key.endsWith("_one") && ["{{count}}", "{{number}}"].includes(name)))
    .sort();

test("English and French have the same strings, with the same placeholders", () => {
  const shape = (strings) => Object.fromEntries([...strings].map(([key, text]) => [key, placeholders(text, key)]));
  expect(shape(french)).toEqual(shape(english));
});

test("no sentence is left in English", () => {
  const isEnglish = (text) => /\b(the|your|and|with|from)\b/i.test(text.replace(/{{\w+}}/g, ""));
  expect([...english].filter(([key, text]) => french.get(key) === text && isEnglish(text))).toEqual([]);
});

test("every problem that a record's schema can name has a sentence", () => {
  const folder = join(__dirname, "../../../core/src/records");
  const source = readdirSync(folder)
    .map((file) => readFileSync(join(folder, file), "utf8"))
    .join("");
  const codes = new Set(source.match(/(?<=")(is|must|has|tax|parts|odometer)_[a-z0-9_]+(?=")/g));
  const seenOnlyByTheApi = ["is_not_an_id", "is_not_an_iso_time", "is_not_whole_cents", "must_be_canadian_dollars"];
  const worded = new Set([...english.keys()].map((key) => key.split(".problems.")[1]));
  expect([...codes].filter((code) => !worded.has(code)).sort()).toEqual(seenOnlyByTheApi);
});
