import * as v from "valibot";
import { proxy, useSnapshot } from "valtio";

import { SPEED_UNITS, type WindUnit } from "@/engine";
import { deviceLanguage, LANGUAGES, type Language } from "@/i18n/languages";
import { speak } from "@/i18n/speak";
import { loadAndKeep } from "@/storage";

type AppSettings = {
  language: Language;
  speedUnit: WindUnit;
  activeBoatId: string | null;
  disclaimerAccepted: boolean;
};

const UNTOUCHED: AppSettings = {
  language: "en",
  speedUnit: "kn",
  activeBoatId: null,
  disclaimerAccepted: false,
};

export const settingsState = proxy<AppSettings>({ ...UNTOUCHED });

export function useSettings(): Readonly<AppSettings> {
  return useSnapshot(settingsState);
}

export async function loadSettings(): Promise<void> {
  await loadAndKeep<AppSettings>({
    key: "settings",
    state: settingsState,
    fields: {
      language: v.picklist(LANGUAGES),
      speedUnit: v.picklist(SPEED_UNITS),
      activeBoatId: v.nullable(v.string()),
      disclaimerAccepted: v.boolean(),
    },
    defaults: () => ({ ...UNTOUCHED, language: deviceLanguage() }),
  });
  speak(settingsState.language);
}

export function chooseLanguage(language: Language): void {
  settingsState.language = language;
  speak(language);
}

export function chooseSpeedUnit(unit: WindUnit): void {
  settingsState.speedUnit = unit;
}

export function acceptDisclaimer(): void {
  settingsState.disclaimerAccepted = true;
}
