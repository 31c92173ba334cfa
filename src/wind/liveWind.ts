import { holdAtLimit, roundKnots, type ApparentWind, type Wind } from "@/engine";

import { keepWind } from "./keptWind";
import { replaceWind, windState, type WindInput } from "./windStore";

/** A live wind never stops changing, so Trim marks what has changed in the last one or two of these. */
const CHECKPOINT_MS = 30_000;

let checkpoint: { atMs: number; wind: WindInput } | null = null;

export function followMeasuredWind(wind: Wind, apparent: ApparentWind | null, atMs: number): void {
  const wasLive = windState.now.source === "live";
  replaceWind({
    source: "live",
    twaDeg: wind.twaDeg,
    twsKn: roundKnots(wind.twsKn),
    overLimit: false,
    awaDeg: apparent?.awaDeg ?? null,
    awsKn: apparent?.awsKn ?? null,
    updatedAt: new Date(atMs).toISOString(),
  });
  windState.movingFrom = null;

  if (wasLive && checkpoint && atMs - checkpoint.atMs < CHECKPOINT_MS) return;
  windState.before = wasLive && checkpoint ? checkpoint.wind : windState.now;
  checkpoint = { atMs, wind: windState.now };
}

/** Hands the last measured wind back to the dial. It keeps its age. */
export function leaveMeasuredWind(): void {
  const { source, twsKn, updatedAt } = windState.now;
  if (source !== "live") return;
  replaceWind({ source: "drag", ...holdAtLimit(twsKn), awaDeg: null, awsKn: null, updatedAt });
  windState.before = null;
  keepWind();
}
