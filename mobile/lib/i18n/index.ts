import "./plural-rules";
import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { type Language, type Preferences, usePreferences } from "@/lib/preferences/preferences";
import { en } from "./locales/en";
import { fr } from "./locales/fr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function languageFor({ language }: Preferences): Language {
  if (language !== "system") return language;
  const preferred = getLocales().find(({ languageCode }) => languageCode === "en" || languageCode === "fr");
  return preferred?.languageCode === "fr" ? "fr" : "en";
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  lng: languageFor(usePreferences.getState()),
  fallbackLng: "en",
  initAsync: false,
  // React shows text as text, so escaping here would only mangle apostrophes.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe((preferences) => {
  const language = languageFor(preferences);
  if (language !== i18next.language) void i18next.changeLanguage(language);
});

export const i18n = i18next;

export const currentLanguage = (): Language => (i18next.language === "fr" ? "fr" : "en");

/** The sentence for a problem code. Any feature's locale file may hold one under `problems`. Pass the hook's `t` where the language can change while the sentence shows. */
export function problemText(code: string, t = i18next.t): string {
  const keys = Object.keys(en).map((feature) => `${feature}.problems.${code}`);
  return t(keys, { defaultValue: t("common.problems.unknown") });
}
