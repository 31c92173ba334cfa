import { useActiveBoat } from "@/boats/hooks/useBoats";
import { advise, DEFAULT_BOAT, type TrimAdvice } from "@/engine";
import { useWind } from "@/wind/hooks/useWind";

/** The only source of advice on any screen, so that no two can disagree. */
export function useAdvice(): TrimAdvice {
  const wind = useWind();
  return advise(wind, useActiveBoat() ?? DEFAULT_BOAT, wind.tack);
}
