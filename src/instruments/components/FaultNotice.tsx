import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";

import type { LinkFault } from "@/instruments/linkStore";
import { Callout } from "@/ui/Callout";
import { PillButton } from "@/ui/PillButton";

/** A refused local network looks like any of these, so the hint is worded as a possibility. */
const MAY_BE_BLOCKED: readonly LinkFault[] = [
  "refused",
  "unknownHost",
  "unreachable",
  "failed",
  "silent",
];

type FaultNoticeProps = { fault: LinkFault; heardGateway: boolean };

export function FaultNotice({ fault, heardGateway }: FaultNoticeProps): ReactElement {
  const { t } = useTranslation();
  const mayBeBlocked = !heardGateway && MAY_BE_BLOCKED.includes(fault);
  return (
    <>
      <Callout
        announce
        title={t(`link.fault.${fault}`)}
        text={mayBeBlocked ? t("link.settingsHint") : undefined}
        testID="link-fault"
      />
      {mayBeBlocked && Platform.OS === "ios" && (
        <PillButton
          label={t("link.openSettings")}
          look="outlined"
          onPress={() => void Linking.openSettings()}
        />
      )}
    </>
  );
}
