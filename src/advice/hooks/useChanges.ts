import { adjustmentsBetween, advise, type Adjustments, type TrimAdvice } from "@/engine";
import { useWindValue } from "@/wind/hooks/useWind";
import type { WindInput } from "@/wind/windStore";

export type Changes = {
  since: WindInput;
  newTack: boolean;
  reefsBefore: number;
  adjustments: Adjustments;
};

/** What the last finished change of wind asks of the crew. Null if nothing, and during a drag. */
export function useChanges(advice: TrimAdvice): Changes | null {
  const since = useWindValue(({ before, moving }) => (moving ? null : before));
  if (!since) return null;
  const earlier = advise(since, advice.situation.boat, since.tack);
  const adjustments = adjustmentsBetween(earlier, advice);
  const nothing = Object.keys(adjustments).length === 0 && earlier.reefs === advice.reefs;
  return nothing
    ? null
    : { since, newTack: earlier.tack !== advice.tack, reefsBefore: earlier.reefs, adjustments };
}
