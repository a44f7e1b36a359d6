import { z } from "zod";
import { manualAccount } from "../accounts/accounts";
import { type Day, yearOf } from "../calendar/day";
import { autoCreate, type Change } from "../books/change";
import { FIRST_ACCOUNT_ID } from "../records/account";
import { type Business, BUSINESS_ID, businessFields, checkRegistration } from "../records/business";

export type Profile = z.infer<typeof businessFields>;

/** The business profile as onboarding and Settings ask for it. */
export interface ProfileAnswers extends Partial<
  Pick<Profile, "structure" | "province" | "occupation" | "filingFrequency">
> {
  name: string;
  registration?: "registered" | "ended" | "never";
  registrationDate: Day | "";
  registrationEndDate: Day | "";
  fiscalYearStart: string;
}

export const BLANK_ANSWERS: ProfileAnswers = {
  name: "",
  registrationDate: "",
  registrationEndDate: "",
  fiscalYearStart: "01-01",
};

export function answersFor(business: Business): ProfileAnswers {
  const { name, structure, province, occupation, filingFrequency, fiscalYearStart, registrationEndDate } = business;
  return {
    name,
    structure,
    province,
    occupation,
    filingFrequency,
    fiscalYearStart,
    registration: !business.salesTaxRegistered ? "never" : registrationEndDate ? "ended" : "registered",
    registrationDate: business.registrationDate ?? "",
    registrationEndDate: registrationEndDate ?? "",
  };
}

function toProfile({ registration, ...answers }: ProfileAnswers): unknown {
  const wasEverRegistered = registration !== "never";
  return {
    ...answers,
    salesTaxRegistered: wasEverRegistered,
    filingFrequency: wasEverRegistered ? answers.filingFrequency : null,
    registrationDate: (wasEverRegistered && answers.registrationDate) || null,
    registrationEndDate: registration === "ended" ? answers.registrationEndDate : null,
  };
}

export function profileForm(today: Day) {
  return z.custom<ProfileAnswers>().transform((answers, context): Profile => {
    const refuse = (field: PropertyKey, message: string) =>
      context.addIssue({ code: "custom", path: [field], message });
    if (!answers.registration) refuse("registration", "must_be_chosen");
    const parsed = businessFields.superRefine(checkRegistration).safeParse(toProfile(answers));
    for (const { path, message } of parsed.error?.issues ?? []) refuse(path[0] ?? "name", message);
    if (answers.registration !== "never" && answers.registrationDate > today)
      refuse("registrationDate", "is_later_than_today");
    if (answers.registration === "ended" && answers.registrationEndDate > today)
      refuse("registrationEndDate", "is_later_than_today");
    return parsed.data ?? z.NEVER;
  });
}

/** Early enough to cover the whole of the last tax year, whenever in the calendar it starts. */
export const beforeLastYear = (today: Day): Day => `${yearOf(today) - 2}-01-01`;

export function openBusiness(profile: Profile, userId: string | undefined, firstAccountName: string): Change[] {
  return [
    autoCreate(
      "account",
      manualAccount({ id: FIRST_ACCOUNT_ID, name: firstAccountName, institution: "", mask: "", type: "chequing" }),
    ),
    autoCreate("business", { ...profile, id: BUSINESS_ID, userId }),
  ];
}
