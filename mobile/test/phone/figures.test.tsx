import { screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { aBusiness, aTransaction } from "../../../core/test/support/records";
import { openBooks, pick, press } from "./support/app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `expense-tracker://${path}`,
  openURL: jest.fn(async () => true),
}));

const transactions = [aTransaction({ direction: "income", categoryId: "fees", gstHstCents: 1300 })];

test("a quarter's CSV opens in the share sheet", async () => {
  await openBooks({ transactions }, "/reports");
  await pick("Tax year", 2026);
  await press("Q4", "radio");
  await screen.findByLabelText("Total income: $100.00");
  await press("Export");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const text = await new File(jest.mocked(shareAsync).mock.lastCall[0]).text();
  expect(text).toContain("businessUsePct,deductible\r\n2026-11-10,Paper,Fees,8000,113.00,13.00,0.00,100,\r\n");
});

test("an ended period is marked Filed", async () => {
  await openBooks({ transactions }, "/taxes");
  await press("Mark Filed, Oct – Dec 2026");
  expect(await screen.findByText("To pay")).toBeTruthy();
});

test("with tracking off, the Taxes tab links to Settings", async () => {
  await openBooks({ business: aBusiness({ salesTaxRegistered: false }) }, "/taxes");
  await press("Open Settings");
  expect(openURL).toHaveBeenCalledWith("expense-tracker:///settings");
});
