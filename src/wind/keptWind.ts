import * as v from "valibot";
import { proxy } from "valtio";

import { MOST_HAND_SET_KN } from "@/engine";
import { loadAndKeep, StoredTime } from "@/storage";

import { FIRST_WIND, startFrom, windState } from "./windStore";

const Bearing = v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(359)));

const HandSetWind = v.object({
  source: v.picklist(["drag", "manual"]),
  twaDeg: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  twsKn: v.pipe(v.number(), v.minValue(0), v.maxValue(MOST_HAND_SET_KN)),
  overLimit: v.boolean(),
  tack: v.picklist(["port", "starboard"]),
  headingDeg: Bearing,
  windFromDeg: Bearing,
  updatedAt: StoredTime,
});

type KeptWind = { wind: v.InferOutput<typeof HandSetWind> | null };

// Apart from the wind on screen, so that a drag is written once, at its end.
const keptWindState = proxy<KeptWind>({ wind: null });

export async function loadWind(): Promise<void> {
  await loadAndKeep<KeptWind>({
    key: "wind",
    state: keptWindState,
    fields: { wind: v.nullable(HandSetWind) },
    defaults: () => ({ wind: null }),
  });
  startFrom({ ...FIRST_WIND, ...keptWindState.wind });
}

/** Stores the wind on screen, unless it is live. */
export function keepWind(): void {
  const wind = v.safeParse(HandSetWind, windState.now);
  if (wind.success) keptWindState.wind = wind.output;
}
