import type { Situation } from "./situation";

export const TELLTALE_STATES = [
  "insideLifting",
  "outsideLifting",
  "bothStreaming",
  "leechStalling",
  "topDiffers",
] as const;

export type TelltaleState = (typeof TELLTALE_STATES)[number];

/** Close-hauled and overpowered, letting the inside telltale lift is a fair way to shed a gust. */
export function mayFeather(state: TelltaleState, s: Situation): boolean {
  return state === "insideLifting" && s.pointOfSail === "closeHauled" && s.needed > 0;
}
