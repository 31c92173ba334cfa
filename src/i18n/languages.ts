import { getLocales } from "expo-localization";

export const LANGUAGES = ["en", "es", "fr", "pt", "de", "it", "ja"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Never translated, so that people can find their own language from any other. */
export const OWN_NAMES: Readonly<Record<Language, string>> = {
  en: "English",
  es: "Español",
  fr: "Français",
  pt: "Português",
  de: "Deutsch",
  it: "Italiano",
  ja: "日本語",
};

export const DECIMAL_SIGNS: Readonly<Record<Language, "." | ",">> = {
  en: ".",
  es: ",",
  fr: ",",
  pt: ",",
  de: ",",
  it: ",",
  ja: ".",
};

/** The first of the device's languages that the app speaks, whatever the region. */
export function deviceLanguage(): Language {
  const spoken = getLocales().map(({ languageCode }) =>
    LANGUAGES.find((language) => language === languageCode),
  );
  return spoken.find(Boolean) ?? "en";
}
