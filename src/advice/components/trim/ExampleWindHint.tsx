import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "@/ui/Callout";
import { useWindValue } from "@/wind/hooks/useWind";

/** Until a wind has been set, the one on screen is not the sailor's. */
export function ExampleWindHint(): ReactElement | null {
  const { t } = useTranslation();
  const neverSet = useWindValue((wind) => wind.now.updatedAt === null);
  return neverSet ? <Callout tone="plain" title={t("wind.example")} testID="example-wind" /> : null;
}
