import { randomUUID } from "node:crypto";
import { button, choice, field } from "../../scripts/support/browser-actions";
import { en } from "../../mobile/lib/i18n/locales/en";

// Each takes the app's words in the language under test.

/** Matches a label that starts with one of the app's strings, whatever fills its placeholders. */
export const worded = (words) =>
  new RegExp(
    `^${words
      .replace(/[$().?]/g, "\\$&")
      .replace(/{{\w+}}/g, ".*")
      .replace(/\s/g, "\\s")}`,
  );

export async function signUp(page, server, words = en) {
  const email = `owner-${randomUUID()}@example.com`;
  await page.goto("/");
  await choice(page, words.auth.signUp).click();
  await field(page, words.auth.email).fill(email);
  await button(page, words.auth.createAccount).click();
  await field(page, words.auth.code).waitFor();
  await field(page, words.auth.code).fill(server.codeFor(email));
  await button(page, words.common.continue).click();
  await field(page, words.settings.profile.name).waitFor();
  return email;
}

/** Without a `frequency` the business is not registered. */
export async function onboard(page, answers, words = en) {
  const { profile } = words.settings;
  const next = () => button(page, words.common.continue).click();
  await field(page, profile.name).fill("Test Studio");
  await choice(page, answers.structure ?? profile.structures.sole).click();
  await field(page, profile.province).selectOption({ label: answers.province });
  if (answers.occupation) await field(page, profile.occupation).selectOption(answers.occupation);
  await next();
  await choice(page, answers.frequency ? words.common.yes : words.common.no).click();
  if (answers.frequency) {
    await choice(page, answers.frequency).click();
    if (answers.registeredOn) await field(page, profile.startDate).fill(answers.registeredOn);
    else await button(page, profile.beforeLastYear).click();
  }
  await next();
  await field(page, profile.fiscalMonth).selectOption(answers.fiscalMonth ?? "01");
  await next();
  await button(page, answers.link ? words.auth.onboarding.link : words.auth.onboarding.manual).click();
}
