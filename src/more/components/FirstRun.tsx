import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BoatFields } from "@/boats/components/BoatFields";
import { useBoatDraft } from "@/boats/hooks/useBoatDraft";
import { useActiveBoat } from "@/boats/hooks/useBoats";
import { LanguagePicker } from "@/settings/components/LanguagePicker";
import { acceptDisclaimer, useSettings } from "@/settings/settingsStore";
import { AppText } from "@/ui/AppText";
import { Callout } from "@/ui/Callout";
import { Page } from "@/ui/Page";
import { PillButton } from "@/ui/PillButton";

type FirstRunProps = { onDone: () => void };

function Welcome({ onDone }: FirstRunProps): ReactElement {
  const { t } = useTranslation();
  const hasBoat = useActiveBoat() !== undefined;
  const accept = (): void => {
    acceptDisclaimer();
    if (hasBoat) onDone();
  };
  return (
    <Page title={t("appName")}>
      <LanguagePicker />
      <Callout title={t("disclaimer.title")} text={t("disclaimer.full")} />
      <PillButton label={t("firstRun.accept")} onPress={accept} testID="accept" />
    </Page>
  );
}

function FirstBoat({ onDone }: FirstRunProps): ReactElement {
  const { t } = useTranslation();
  const draft = useBoatDraft();
  const save = (): void => {
    if (draft.save()) onDone();
  };
  return (
    <Page
      title={t("firstRun.yourBoat")}
      actions={<PillButton label={t("boats.save")} onPress={save} testID="save" />}
    >
      <BoatFields draft={draft} />
      <PillButton label={t("firstRun.skip")} look="outlined" onPress={onDone} testID="skip" />
      <AppText kind="small" color="inkSoft">
        {t("boats.emptyHint")}
      </AppText>
    </Page>
  );
}

/** Shown in place of the navigator, so that no link can lead past the disclaimer. */
export function FirstRun({ onDone }: FirstRunProps): ReactElement {
  return useSettings().disclaimerAccepted ? (
    <FirstBoat onDone={onDone} />
  ) : (
    <Welcome onDone={onDone} />
  );
}
