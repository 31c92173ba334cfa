import { angleOffBow, tackFor } from "./angles";
import { BANDS, pointOfSailAt } from "./pointOfSail";
import { callReefs, type Course, type ReefCall } from "./reefing";
import type { Boat, PointOfSail, Tack, Wind } from "./types";
import { roundKnots } from "./units";

/** All that the rules may read. It is rounded once, so advice matches the figures on screen. */
export type Situation = ReefCall & {
  /** Whole degrees off the bow, on either side. */
  readonly angleDeg: number;
  readonly twsKn: number;
  readonly tack: Tack;
  readonly pointOfSail: PointOfSail;
  readonly course: Course;
  readonly boat: Boat;
};

export function assess(wind: Wind, boat: Boat, previousTack?: Tack | null): Situation {
  // NaN fails every comparison, which would read as "no reef".
  if (!Number.isFinite(wind.twaDeg + wind.twsKn + boat.lengthM + boat.reefPoints)) {
    throw new RangeError("The wind and the boat must be given as finite numbers");
  }
  if (wind.twsKn < 0) throw new RangeError("The wind speed cannot be negative");

  const angleDeg = angleOffBow(wind.twaDeg);
  const twsKn = roundKnots(wind.twsKn);
  const course = angleDeg >= BANDS.broadReach.fromDeg ? "downwind" : "upwind";
  const { needed, reefs, capHit, reducePct, furlPct } = callReefs(twsKn, boat, course);
  return {
    angleDeg,
    twsKn,
    tack: tackFor(wind.twaDeg, previousTack),
    pointOfSail: pointOfSailAt(angleDeg),
    course,
    boat,
    needed,
    reefs,
    capHit,
    reducePct,
    furlPct,
  };
}
