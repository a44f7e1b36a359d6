import { screen } from "@testing-library/react-native";
import { MAX_STATEMENT_BYTES } from "@tracker/core/statements/statement";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { currentBooks } from "@/lib/store/books";
import { openBooks, press } from "./support/app";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
// Jest cannot run the `import()` that is left for Metro. A phone has no Buffer, which the decoders look for as they load.
jest.mock("@/lib/banks/load-reader", () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const reader = require("@tracker/core/statements/read-statement");
  globalThis.Buffer = nodeBuffer;
  return { loadReader: async () => reader };
});

const STATEMENT = readFileSync(join(__dirname, "../../../core/test/statements/fixtures/desjardins-chequing.csv"));

const transactions = () => [...currentBooks().transactionsByMonth.values()].flat();

/** The system's picker leaves a copy in the app's cache. */
function offerFile(size = STATEMENT.length) {
  const copy = new File(Paths.cache, "picked.csv");
  copy.write(new Uint8Array(STATEMENT));
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri: copy.uri, name: "releve.csv", size }] });
  return copy;
}

test("a picked Windows-1252 statement is previewed and saved, and the picker's copy is deleted", async () => {
  await openBooks({}, "/import");
  const copy = offerFile();
  await press("Choose a file");
  await screen.findByText("Dépôt direct /ATELIER BORÉAL INC.");
  expect(copy.exists).toBe(false);
  expect(transactions()).toEqual([]);
  await press("Import 6 transactions");
  await screen.findByText("6 transactions imported");
  expect(transactions()).toHaveLength(6);
});

test("cancelling changes nothing, and a file over 20 MB is refused and deleted unread", async () => {
  await openBooks({}, "/import");
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  await press("Choose a file");
  const copy = offerFile(MAX_STATEMENT_BYTES + 1);
  const reading = jest.spyOn(File.prototype, "bytes");
  await press("Choose a file");
  await screen.findByText(/over 20 MB/);
  expect(reading).not.toHaveBeenCalled();
  expect(copy.exists).toBe(false);
});

test("linking the sample bank brings its Canadian-dollar rows", async () => {
  await openBooks({}, "/link-account");
  await press(/^Sample bank,/);
  await screen.findByText("2 accounts linked");
  expect(transactions()).toHaveLength(24);
});
