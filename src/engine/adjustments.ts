import type { TrimAdvice } from "./advise";
import { CONTROL_IDS, type ControlId, type Setting, type Trim } from "./controls";
import { LEAD_CAR_POSITIONS } from "./genoaRules";

export type Adjustment =
  | "pull"
  | "ease"
  | "up"
  | "down"
  | "forward"
  | "aft"
  | "rig"
  | "release"
  | "rollIn"
  | "unroll"
  | "changeDown"
  | "changeUp"
  | "otherSide";

export type Adjustments = Readonly<Partial<Record<ControlId, Adjustment>>>;

type Travel<C extends ControlId> = {
  /** The settings, from one end of the control's travel to the other. */
  readonly order: readonly Setting<C>[];
  readonly onward: Adjustment;
  readonly back: Adjustment;
};

const HAUL = { onward: "pull", back: "ease" } as const;
const TENSIONS = ["eased", "medium", "tight"] as const;
const EASED_SHEETS = ["fullyEased", "wellEased", "halfOut", "easedLittle"] as const;

const TRAVELS: { readonly [C in Exclude<ControlId, "genoa-furl">]: Travel<C> } = {
  "main-sheet": { order: [...EASED_SHEETS, "hardOn"], ...HAUL },
  "main-traveller": {
    order: ["wellDown", "leeward", "centre", "windward"],
    onward: "up",
    back: "down",
  },
  "main-vang": { order: ["light", "firm"], ...HAUL },
  "main-outhaul": { order: TENSIONS, ...HAUL },
  "main-cunningham": { order: ["off", "on"], ...HAUL },
  "main-backstay": { order: TENSIONS, ...HAUL },
  "main-preventer": { order: ["off", "on"], onward: "rig", back: "release" },
  "genoa-sheet": { order: ["gooseWinged", ...EASED_SHEETS, "nearlyHardOn", "hardOn"], ...HAUL },
  "genoa-leadCar": { order: LEAD_CAR_POSITIONS, onward: "forward", back: "aft" },
  "genoa-halyard": { order: TENSIONS, ...HAUL },
};

/** Whether a line has to be taken across the boat, which its setting alone does not show. */
function changesSide(control: ControlId, from: Trim, to: Trim, newTack: boolean): boolean {
  const before = from[control].set;
  const after = to[control].set;
  switch (control) {
    case "genoa-sheet":
      return newTack !== ((before === "gooseWinged") !== (after === "gooseWinged"));
    case "main-preventer":
      return newTack && before === "on" && after === "on";
    case "main-traveller":
      return newTack && before === after && after !== "centre";
    default:
      return false;
  }
}

function byDifference(steps: number, onward: Adjustment, back: Adjustment): Adjustment | null {
  if (steps === 0) return null;
  return steps > 0 ? onward : back;
}

/** Which way each control has to go to get from one advice to the next, on the same boat. */
export function adjustmentsBetween(before: TrimAdvice, after: TrimAdvice): Adjustments {
  const { trim: from } = before;
  const { trim: to } = after;
  if (!from || !to) return {};

  const adjustmentOf = (control: ControlId): Adjustment | null => {
    if (control === "genoa-furl") {
      const steps = after.situation.reducePct - before.situation.reducePct;
      // Bearing away only hides the wind, so it is no reason to tell the crew to set more sail.
      if (steps < 0 && after.situation.twsKn >= before.situation.twsKn) return null;
      return after.situation.boat.genoaFurler
        ? byDifference(steps, "rollIn", "unroll")
        : byDifference(steps, "changeDown", "changeUp");
    }
    if (changesSide(control, from, to, before.tack !== after.tack)) return "otherSide";
    const { order, onward, back }: Travel<ControlId> = TRAVELS[control];
    const steps = order.indexOf(to[control].set) - order.indexOf(from[control].set);
    return byDifference(steps, onward, back);
  };

  const adjustments: Partial<Record<ControlId, Adjustment>> = {};
  for (const control of CONTROL_IDS) {
    const adjustment = adjustmentOf(control);
    if (adjustment) adjustments[control] = adjustment;
  }
  return adjustments;
}
