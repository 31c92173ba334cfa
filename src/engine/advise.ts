import { chooseTrim, type ControlId, type Setting, type Trim } from "./controls";
import { assess, type Situation } from "./situation";
import { tipsFor, type Tip, type TipId } from "./tips";
import type { Boat, PointOfSail, ReefCount, Tack, Wind } from "./types";

type SettingsOf<S extends string> = {
  readonly [C in ControlId as C extends `${S}-${infer Name}` ? Name : never]?: Setting<C>;
};

export type TrimAdvice = {
  readonly pointOfSail: PointOfSail;
  readonly tack: Tack;
  /** Empty in irons. */
  readonly main: SettingsOf<"main">;
  /** Empty in irons. */
  readonly genoa: SettingsOf<"genoa">;
  readonly genoaFurlPct: number;
  readonly reefs: ReefCount;
  readonly tipIds: readonly TipId[];
  /** The settings again, each with the reason of the rule that chose it. Null in irons. */
  readonly trim: Trim | null;
  readonly tips: readonly Tip[];
  readonly situation: Situation;
};

function mainSettings(trim: Trim): TrimAdvice["main"] {
  return {
    sheet: trim["main-sheet"].set,
    traveller: trim["main-traveller"].set,
    vang: trim["main-vang"].set,
    outhaul: trim["main-outhaul"].set,
    cunningham: trim["main-cunningham"].set,
    backstay: trim["main-backstay"].set,
    preventer: trim["main-preventer"].set,
  };
}

function genoaSettings(trim: Trim): TrimAdvice["genoa"] {
  return {
    sheet: trim["genoa-sheet"].set,
    leadCar: trim["genoa-leadCar"].set,
    halyard: trim["genoa-halyard"].set,
    furl: trim["genoa-furl"].set,
  };
}

export function advise(wind: Wind, boat: Boat, previousTack?: Tack | null): TrimAdvice {
  const situation = assess(wind, boat, previousTack);
  const trim = chooseTrim(situation);
  const tips = tipsFor(situation);
  return {
    pointOfSail: situation.pointOfSail,
    tack: situation.tack,
    main: trim ? mainSettings(trim) : {},
    genoa: trim ? genoaSettings(trim) : {},
    genoaFurlPct: situation.furlPct,
    reefs: situation.reefs,
    tipIds: tips.map((tip) => tip.id),
    trim,
    tips,
    situation,
  };
}
