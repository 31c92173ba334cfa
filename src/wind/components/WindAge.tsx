import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "@/ui/Callout";
import { useMinuteClock } from "@/wind/hooks/useMinuteClock";
import { useWindValue } from "@/wind/hooks/useWind";

const OLD_AFTER_MINUTES = 30;

/** Each unit starts from two, so that no language needs a singular. */
function inLargestUnit(minutes: number): ["setMinutesAgo" | "setHoursAgo" | "setDaysAgo", number] {
  const hours = minutes / 60;
  if (hours < 2) return ["setMinutesAgo", minutes];
  return hours < 48 ? ["setHoursAgo", hours] : ["setDaysAgo", hours / 24];
}

/** Says so when the wind on screen was set by hand long ago. */
export function WindAge(): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useMinuteClock();
  const updatedAt = useWindValue(({ now, movingFrom }) =>
    movingFrom || now.source === "live" ? null : now.updatedAt,
  );
  if (updatedAt === null) return null;

  const minutes = (nowMs - Date.parse(updatedAt)) / 60_000;
  if (minutes <= OLD_AFTER_MINUTES) return null;
  const [key, age] = inLargestUnit(minutes);
  return <Callout title={t(`wind.${key}`, { figure: Math.floor(age) })} testID="wind-age" />;
}
