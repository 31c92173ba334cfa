import { useContext, useSyncExternalStore } from "react";
import { subscribe } from "valtio";

import { ShownContext } from "@/ui/TabScene";
import { windState, type WindInput, type WindState } from "@/wind/windStore";

const follow = (onChange: () => void): (() => void) => subscribe(windState, onChange);
const ignore = (): (() => void) => () => {};

/**
 * One value of the wind store, for a screen. A tab behind another does not follow it, so that a
 * drag redraws one tab only; it catches up in the render that shows it again.
 */
export function useWindValue<T>(pick: (state: Readonly<WindState>) => T): T {
  const shown = useContext(ShownContext);
  return useSyncExternalStore(shown ? follow : ignore, () => pick(windState));
}

export function useWind(): WindInput {
  return useWindValue((state) => state.now);
}
