import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LANGUAGES, OWN_NAMES } from "@/i18n/languages";
import { chooseLanguage, useSettings } from "@/settings/settingsStore";
import { Segments } from "@/ui/Segments";

export function LanguagePicker(): ReactElement {
  const { t } = useTranslation();
  const { language } = useSettings();
  return (
    <Segments
      label={t("more.language")}
      options={LANGUAGES}
      labelOf={(option) => OWN_NAMES[option]}
      chosen={language}
      onChoose={chooseLanguage}
      testID="language"
    />
  );
}
