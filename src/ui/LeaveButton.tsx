import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BackIcon, CloseIcon } from "./icons";
import { leaveScreen } from "./leave";
import { RoundButton } from "./RoundButton";

export function LeaveButton({ way }: { way: "back" | "close" }): ReactElement {
  const { t } = useTranslation();
  const icon = way === "back" ? BackIcon : CloseIcon;
  return <RoundButton icon={icon} label={t(`common.${way}`)} onPress={leaveScreen} testID={way} />;
}
