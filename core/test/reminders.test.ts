import { planReminders } from "@tracker/core/reminders/plan";
import { aBusiness, aTransaction, booksWith, TODAY } from "./support/records";

const sale = aTransaction({ direction: "income", categoryId: "fees", gstHstCents: 1300 });
const deadlines = (records, now = { day: TODAY, hour: 9 }) =>
  planReminders(booksWith(records), { deadlines: true, sorting: false }, now).map(({ day, due }) => `${day} ${due}`);

test("an annual sole proprietor hears of the payment and of the return apart", () => {
  expect(deadlines({ business: aBusiness({ filingFrequency: "annual" }), transactions: [sale] }).slice(0, 4)).toEqual([
    "2027-04-16 payment",
    "2027-04-27 payment",
    "2027-06-01 return",
    "2027-06-12 return",
  ]);
});

test("a period that owes nothing needs only its return", () => {
  expect(deadlines({})[0]).toBe("2027-01-17 return");
});

test("a reminder whose hour has passed is not planned again", () => {
  expect(deadlines({ transactions: [sale] }, { day: "2027-01-17", hour: 10 })[0]).toBe("2027-01-28 both");
  const sorting = planReminders(booksWith(), { deadlines: false, sorting: true }, { day: TODAY, hour: 18 });
  expect(sorting[0].day).toBe("2027-01-07");
});

test("there are none without a registration, or after its last period", () => {
  expect(deadlines({ business: aBusiness({ salesTaxRegistered: false }) })).toEqual([]);
  expect(deadlines({ business: aBusiness({ registrationEndDate: "2026-11-15" }) })).toEqual([
    "2027-01-17 return",
    "2027-01-28 return",
  ]);
});
