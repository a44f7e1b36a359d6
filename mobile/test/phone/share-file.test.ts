import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { clearSharedFiles, shareCsv } from "@/lib/device/share-file";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));

const lastShared = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

test("the share sheet gets a CSV file with the newest text, in UTF-8", async () => {
  await shareCsv("report.csv", "an earlier and longer export");
  await shareCsv("report.csv", "\uFEFFCafé");
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/report\.csv$/),
    expect.objectContaining({ mimeType: "text/csv" }),
  );
  expect([...(await lastShared().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0x43, 0x61, 0x66, 0xc3, 0xa9]);
});

test("a name with a slash in it stays one file name", async () => {
  await shareCsv("Van 1/2 #3.csv", "km");
  expect(lastShared().uri).toBe(`${Paths.cache.uri}shared/Van-1-2-3.csv`);
});

test("shared files stay until they are cleared, and clearing twice is harmless", async () => {
  await shareCsv("report.csv", "a");
  expect(lastShared().exists).toBe(true);
  clearSharedFiles();
  clearSharedFiles();
  expect(lastShared().exists).toBe(false);
});
