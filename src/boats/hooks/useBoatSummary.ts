import { useTranslation } from "react-i18next";

import type { Boat } from "@/engine";
import { useFigure } from "@/i18n/useFigure";

/** "10.6 m · 2 reef points · furler" */
export function useBoatSummary({ lengthM, reefPoints, genoaFurler }: Boat): string {
  const { t } = useTranslation();
  const write = useFigure();
  return t(genoaFurler ? "boats.withFurler" : "boats.withoutFurler", {
    length: t("units.metres", { figure: write(lengthM) }),
    reefPoints: t(`boats.reefPointCount.${reefPoints}`),
  });
}
