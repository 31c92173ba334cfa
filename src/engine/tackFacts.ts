import { twaFromBearings } from "./angles";
import { BANDS, GYBE_RISK_DEG } from "./pointOfSail";
import type { Situation } from "./situation";
import type { Tack } from "./types";

export type TackFacts = {
  /** Null when the wind is dead ahead or astern. */
  readonly windSide: Tack | null;
  /** Null in irons. */
  readonly boomSide: Tack | null;
  /** Near dead downwind the collision rules take the tack from the boom, not from the wind. */
  readonly boomDecides: boolean;
  /** The heading that holds the same angle on the other tack, when beating on a known heading. */
  readonly otherTackDeg: number | null;
};

export function explainTack(
  { tack, angleDeg, pointOfSail }: Situation,
  bearings: { headingDeg: number; windFromDeg: number } | null,
): TackFacts {
  const leeward = tack === "port" ? "starboard" : "port";
  const mirrored =
    bearings && bearings.windFromDeg + twaFromBearings(bearings.headingDeg, bearings.windFromDeg);
  return {
    windSide: angleDeg % 180 === 0 ? null : tack,
    boomSide: pointOfSail === "inIrons" ? null : leeward,
    boomDecides: angleDeg >= GYBE_RISK_DEG,
    otherTackDeg:
      mirrored !== null && angleDeg < BANDS.beamReach.fromDeg ? (mirrored + 360) % 360 : null,
  };
}
