import { chooseFurl, chooseLeadCar, GENOA_RULES } from "./genoaRules";
import { MAIN_RULES } from "./mainRules";
import { firstMatch } from "./rules";
import type { Situation } from "./situation";

/** The rows of the two cards, in the order shown. */
export const CONTROLS = {
  main: [
    "main-sheet",
    "main-traveller",
    "main-vang",
    "main-outhaul",
    "main-cunningham",
    "main-backstay",
    "main-preventer",
  ],
  genoa: ["genoa-sheet", "genoa-leadCar", "genoa-halyard", "genoa-furl"],
} as const;

export type Sail = keyof typeof CONTROLS;

export type ControlId = (typeof CONTROLS)[Sail][number];

export const CONTROL_IDS: readonly ControlId[] = [...CONTROLS.main, ...CONTROLS.genoa];

/** Each control's setting with its reason. */
export type Trim = {
  readonly [C in keyof typeof MAIN_RULES as `main-${C}`]: (typeof MAIN_RULES)[C][number];
} & {
  readonly [C in keyof typeof GENOA_RULES as `genoa-${C}`]: (typeof GENOA_RULES)[C][number];
} & {
  readonly "genoa-leadCar": ReturnType<typeof chooseLeadCar>;
  readonly "genoa-furl": ReturnType<typeof chooseFurl>;
};

export type Setting<C extends ControlId = ControlId> = Trim[C]["set"];

/** In irons nothing draws, so there is nothing to set. */
export function chooseTrim(s: Situation): Trim | null {
  if (s.pointOfSail === "inIrons") return null;
  return {
    "main-sheet": firstMatch(MAIN_RULES.sheet, s),
    "main-traveller": firstMatch(MAIN_RULES.traveller, s),
    "main-vang": firstMatch(MAIN_RULES.vang, s),
    "main-outhaul": firstMatch(MAIN_RULES.outhaul, s),
    "main-cunningham": firstMatch(MAIN_RULES.cunningham, s),
    "main-backstay": firstMatch(MAIN_RULES.backstay, s),
    "main-preventer": firstMatch(MAIN_RULES.preventer, s),
    "genoa-sheet": firstMatch(GENOA_RULES.sheet, s),
    "genoa-leadCar": chooseLeadCar(s),
    "genoa-halyard": firstMatch(GENOA_RULES.halyard, s),
    "genoa-furl": chooseFurl(s),
  };
}
