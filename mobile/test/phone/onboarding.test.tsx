import { screen } from "@testing-library/react-native";
import { currentBooks } from "@/lib/store/books";
import { fill, launchApp, onServer, pick, pickDate, press } from "./support/app";

test("signing up and onboarding through the native pickers opens the books", async () => {
  launchApp();
  await press("Sign up", "radio");
  await fill("E-mail", "new@example.com");
  await press("Create account");
  await screen.findByText(/We sent a 6-digit code/);
  await fill("Code", await onServer("codeFor", "new@example.com"));
  await press("Continue");

  await fill("Business name", "Studio Nord");
  await press("Sole proprietor", "radio");
  await pick("Province or territory", "NS");
  await press("Continue");
  await press("Yes", "radio");
  await press("Quarterly", "radio");
  await pickDate("Registration start date", "2026-06-15");
  await press("Continue");
  await pick("Start month", "07");
  await press("Continue");
  await press("Add manually");

  await screen.findByRole("tab", { name: "Inbox" });
  expect(currentBooks().business).toMatchObject({
    name: "Studio Nord",
    province: "NS",
    salesTaxRegistered: true,
    filingFrequency: "quarterly",
    registrationDate: "2026-06-15",
    fiscalYearStart: "07-01",
  });
  expect(currentBooks().accounts).toMatchObject([{ name: "Cash and other", source: "manual" }]);
});
