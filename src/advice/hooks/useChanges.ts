import { adjustmentsBetween, advise, type Adjustments, type TrimAdvice } from "@/engine";
import type { WindInput, WindState } from "@/wind/windStore";

import { useAdviceValue } from "./useAdvice";

export type Changes = {
  since: WindInput;
  newTack: boolean;
  reefs: { from: number; to: number };
  adjustments: Adjustments;
};

function changesOf(
  advice: TrimAdvice,
  { before, movingFrom }: Readonly<WindState>,
): Changes | null {
  if (movingFrom || !before) return null;
  const earlier = advise(before, advice.situation.boat, before.tack);
  const adjustments = adjustmentsBetween(earlier, advice);
  const reefs = { from: earlier.reefs, to: advice.reefs };
  if (Object.keys(adjustments).length === 0 && reefs.from === reefs.to) return null;
  return { since: before, newTack: earlier.tack !== advice.tack, reefs, adjustments };
}

/** What the last finished change of wind asks of the crew. Null if nothing, and during a drag. */
export function useChanges(): Changes | null {
  return useAdviceValue(changesOf);
}
