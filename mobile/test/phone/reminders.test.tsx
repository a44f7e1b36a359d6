import { act, screen, waitFor } from "@testing-library/react-native";
import { edit } from "@tracker/core/books/change";
import { localDay } from "@tracker/core/calendar/day";
import { setFiled, setPaid } from "@tracker/core/sales-tax/marks";
import { filingPeriods } from "@tracker/core/sales-tax/periods";
import { scheduleReminders } from "@/lib/reminders/schedule-reminders";
import { commit, currentBooks } from "@/lib/store/books";
import { signOut } from "@/lib/store/session";
import { aBusiness, aTransaction, TODAY } from "../../../core/test/support/records";
import { openBooks, press } from "./support/app";
import { notificationCentre } from "./support/notification-mocks";

const sale = () => aTransaction({ direction: "income", categoryId: "fees", amountCents: 113000, gstHstCents: 13000 });

const pending = (path) =>
  [...notificationCentre.pending.values()]
    .filter(({ content }) => content.data.path === path)
    .map(({ trigger, content }) => `${localDay(trigger.date)} ${trigger.date.getHours()}h ${content.title}`)
    .sort();

const markLastQuarter = (mark) => {
  const period = filingPeriods(currentBooks(), TODAY).at(-2);
  return act(() => commit(mark(currentBooks(), period, new Date().toISOString())));
};

test("deadlines are announced 14 and 3 days ahead, until they are met", async () => {
  await openBooks({ transactions: [sale()] });
  await waitFor(() =>
    expect(pending("/taxes").slice(0, 4)).toEqual([
      "2027-01-17 10h GST/HST return and payment due in 14 days",
      "2027-01-28 10h GST/HST return and payment due in 3 days",
      "2027-04-16 10h GST/HST return and payment due in 14 days",
      "2027-04-27 10h GST/HST return and payment due in 3 days",
    ]),
  );
  expect(notificationCentre.asked).toBe(1);
  expect(JSON.stringify([...notificationCentre.pending.values()])).not.toMatch(/\$|130[.,]00/);

  await markLastQuarter(setPaid);
  await waitFor(() => expect(pending("/taxes")[0]).toBe("2027-01-17 10h GST/HST return due in 14 days"));
  await markLastQuarter(setFiled);
  await waitFor(() => expect(pending("/taxes")[0]).toMatch(/^2027-04-16/));

  await act(async () =>
    notificationCentre.onTap({ notification: { request: { content: { data: { path: "/taxes" } } } } }),
  );
  await screen.findByRole("tab", { name: "Taxes", selected: true });

  await act(signOut);
  await waitFor(() => expect(notificationCentre.pending.size).toBe(0));
});

test("unsorted rows are announced once a day, only while there are some and the switch is on", async () => {
  const row = aTransaction({ classification: "unsorted", categoryId: null });
  await openBooks({ business: aBusiness({ filingFrequency: "monthly" }), transactions: [row] }, "/settings");
  await waitFor(() =>
    expect(pending("/").map((line) => line.slice(8, 14))).toEqual(
      ["06", "07", "08", "09", "10", "11", "12"].map((day) => `${day} 18h`),
    ),
  );
  expect(notificationCentre.pending.size).toBeLessThan(64);

  await press("GST/HST deadlines", "switch");
  await act(() => commit([edit("transaction", { ...row, classification: "personal" })]));
  await waitFor(() => expect(notificationCentre.pending.size).toBe(0));
});

test("permission is asked only once it matters, and Settings says when it is denied", async () => {
  notificationCentre.answer = "denied";
  await openBooks({}, "/settings");
  await screen.findByText("Reminders need your permission to send notifications.");
  expect(notificationCentre.asked).toBe(0);

  await act(() => commit([edit("transaction", sale())]));
  await screen.findByText(/Notifications are turned off for this app/);
  await act(() => scheduleReminders());
  expect([notificationCentre.asked, notificationCentre.pending.size]).toEqual([1, 0]);
});
