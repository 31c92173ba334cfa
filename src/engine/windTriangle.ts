import { RADIANS_PER_DEGREE, wrapAngle } from "./angles";

/**
 * The wind as felt when moving ahead at the given speed. True wind plus the boat's speed is
 * apparent wind; apparent wind with that speed negated is true wind.
 */
export function addHeadwind(
  angleDeg: number,
  speedKn: number,
  headwindKn: number,
): { angleDeg: number; speedKn: number } {
  const ahead = speedKn * Math.cos(angleDeg * RADIANS_PER_DEGREE) + headwindKn;
  const abeam = speedKn * Math.sin(angleDeg * RADIANS_PER_DEGREE);
  return {
    angleDeg: wrapAngle(Math.atan2(abeam, ahead) / RADIANS_PER_DEGREE),
    speedKn: Math.hypot(ahead, abeam),
  };
}
