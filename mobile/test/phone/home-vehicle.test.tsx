import { screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { currentBooks } from "@/lib/store/books";
import { aTransaction, aUseRecord } from "../../../core/test/support/records";
import { fill, openBooks, pick, pickDate, press } from "./support/app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));

test("two numbers give a vehicle's share and its dollars", async () => {
  await openBooks({ transactions: [aTransaction({ categoryId: "vehicle", amountCents: 10000 })] }, "/home-vehicle");
  await press("Vehicle", "radio");
  await pick("Tax year", 2026);
  await fill("Total km", "20,000");
  await fill("Business km", "5,000");
  await screen.findByText("$25.00 deductible");
  await press("Save");
  await screen.findByText("Vehicle saved");
  expect(currentBooks().useRecords).toMatchObject([{ taxYear: 2026, totalQty: 20000, businessQty: 5000 }]);
});

test("a move, dated with the system's picker, ends the earlier home the day before", async () => {
  const flat = aUseRecord({ kind: "home", totalQty: 80, businessQty: 12 });
  await openBooks({ useRecords: [flat] }, "/home-vehicle?kind=home&year=2026");
  await press("Add another home");
  await press("I moved");
  await pickDate("In use from", "2026-09-01");
  await fill("Total area", "100");
  await fill("Business area", "20");
  await press("Save");
  await screen.findByText("Home saved");
  expect(currentBooks().useRecords.find(({ id }) => id === flat.id).endDate).toBe("2026-08-31");
});

test("a logbook starts in January without a total, and opens in the share sheet", async () => {
  await openBooks({}, "/home-vehicle?kind=vehicle");
  await press(/^Logbook/);
  await press("Add a trip");
  await fill("Destination", "Airport");
  await fill("Purpose", "Fare");
  await press("Round trip", "switch");
  await fill("Kilometres, one way", "12.5");
  await press("Save");
  await press("Export");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const text = await new File(jest.mocked(shareAsync).mock.lastCall[0]).text();
  expect(text).toContain("2027-01-06,Airport,Fare,25,yes,,,Vehicle\r\n");
});
