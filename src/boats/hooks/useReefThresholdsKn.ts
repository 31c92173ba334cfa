import { COURSES, DEFAULT_BOAT, reefThresholdsKn } from "@/engine";

import { useActiveBoat } from "./useBoats";

/** The active boat's thresholds on either course, across which no speed on screen may be rounded. */
export function useReefThresholdsKn(): readonly number[] {
  const boat = useActiveBoat() ?? DEFAULT_BOAT;
  return COURSES.flatMap((course) => reefThresholdsKn(boat, course));
}
