import { useActiveBoat } from "@/boats/hooks/useBoats";
import { COURSES, DEFAULT_BOAT, reefThresholdsKn } from "@/engine";
import { useSpeedWords } from "@/settings/hooks/useSpeedWords";
import { useWindValue } from "@/wind/hooks/useWind";

export type PresentSpeed = {
  /** The number alone. */
  figure: string;
  /** With its unit. */
  text: string;
  /** How much more wind it takes to reach a threshold. */
  marginTo: (thresholdKn: number) => string;
};

/** The wind speed as every screen writes it: never rounded across one of the boat's reef thresholds. */
export function usePresentSpeed(): PresentSpeed {
  const twsKn = useWindValue((wind) => wind.now.twsKn);
  const overLimit = useWindValue((wind) => wind.now.overLimit);
  const boat = useActiveBoat() ?? DEFAULT_BOAT;
  const words = useSpeedWords();
  const thresholdsKn = COURSES.flatMap((course) => reefThresholdsKn(boat, course));
  return {
    figure: words.figure({ twsKn, overLimit }, thresholdsKn),
    text: words.speed({ twsKn, overLimit }, thresholdsKn),
    marginTo: (thresholdKn) => words.margin(twsKn, thresholdKn, thresholdsKn),
  };
}
