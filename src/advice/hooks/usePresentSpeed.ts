import { useReefThresholdsKn } from "@/boats/hooks/useReefThresholdsKn";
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
  const speed = useWindValue(({ now: { twsKn, overLimit } }) => ({ twsKn, overLimit }));
  const thresholdsKn = useReefThresholdsKn();
  const words = useSpeedWords();
  return {
    figure: words.figure(speed, thresholdsKn),
    text: words.speed(speed, thresholdsKn),
    marginTo: (thresholdKn) => words.margin(speed.twsKn, thresholdKn, thresholdsKn),
  };
}
