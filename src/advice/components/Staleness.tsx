import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLiveness } from "@/advice/hooks/useLiveness";
import { Callout } from "@/ui/Callout";
import { greyedOut, PaletteContext, usePalette } from "@/ui/palette";

/** The warning that stands over stale advice. */
export function StaleNotice({ onPress }: { onPress?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  if (useLiveness() !== "stale") return null;
  return (
    <Callout
      announce
      title={t("link.stale")}
      onPress={onPress}
      hint={t("link.title")}
      testID="stale"
    />
  );
}

/** Greys the advice inside it while the instrument data is stale. */
export function GreyWhenStale({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  const stale = useLiveness() === "stale";
  return <PaletteContext value={stale ? greyedOut(palette) : palette}>{children}</PaletteContext>;
}
