import { useSyncExternalStore } from "react";
import { snapshot, subscribe } from "valtio";

import { activeAmong, boatsState, type BoatProfile } from "@/boats/boatsStore";
import { DEFAULT_BOAT, type Boat } from "@/engine";
import { useSettings } from "@/settings/settingsStore";

const follow = (onChange: () => void): (() => void) => subscribe(boatsState, onChange);
const current = (): readonly BoatProfile[] => snapshot(boatsState).boats;

/** A plain snapshot: the engine reads the boat on every frame, and a tracked one is slow to read. */
export function useBoats(): readonly BoatProfile[] {
  return useSyncExternalStore(follow, current);
}

/** Undefined until a boat is saved. */
export function useActiveBoat(): BoatProfile | undefined {
  return activeAmong(useBoats(), useSettings().activeBoatId);
}

/** The boat that the advice is for. */
export function useAdvisedBoat(): Boat {
  return useActiveBoat() ?? DEFAULT_BOAT;
}
