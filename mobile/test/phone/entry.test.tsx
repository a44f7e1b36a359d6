import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { currentBooks } from "@/lib/store/books";
import { anAccount, aTransaction } from "../../../core/test/support/records";
import { fill, openBooks, pick, pickDate, press } from "./support/app";

const rows = () => [...currentBooks().transactionsByMonth.values()].flat();

test("an expense is added through the native date and account pickers, and repeats", async () => {
  await openBooks({ accounts: [anAccount(), anAccount({ id: "visa", name: "Visa" })] }, "/transaction/new");
  await fill("Amount, tax included", "113");
  await fill("Description", "Printer paper");
  await pickDate("Date", "2026-12-02");
  await pick("Account", "visa");
  await press(/^Includes \$13\.00/);
  await press("Repeat monthly", "checkbox");
  await press("Save");

  await screen.findByText("Printer paper added for 2 months");
  const expense = { accountId: "visa", amountCents: 11300, gstHstCents: 1300, classification: "business" };
  expect(rows()).toMatchObject([
    { ...expense, date: "2027-01-02" },
    { ...expense, date: "2026-12-02" },
  ]);
});

test("an edit shows its workings and its errors, and a deletion is confirmed and undone", async () => {
  const lunch = aTransaction({ categoryId: "meals" });
  await openBooks({ transactions: [lunch] }, `/transaction/${lunch.id}`);
  await fill("Amount, tax included", "0");
  await press("Save");
  await screen.findByText("Enter more than 0.");
  await fill("Amount, tax included", "80");
  await screen.findByLabelText("Deductible: $40.00");

  await press("Delete");
  await screen.findByText("Delete this transaction?");
  fireEvent.press(screen.getByText("Delete"));
  await screen.findByText("Paper deleted");
  expect(rows()).toEqual([]);
  await press("Undo");
  await waitFor(() => expect(rows()).toMatchObject([{ id: lunch.id, amountCents: 11300 }]));
});
