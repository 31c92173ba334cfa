import equal from "fast-deep-equal";
import { useContext } from "react";
import { useSyncExternalStoreWithSelector } from "use-sync-external-store/with-selector";
import { snapshot, subscribe } from "valtio";

import { ShownContext } from "@/ui/TabScene";
import { windState, type WindInput, type WindState } from "@/wind/windStore";

const follow = (onChange: () => void): (() => void) => subscribe(windState, onChange, true);
const ignore = (): (() => void) => () => {};
const windSnapshot = (): Readonly<WindState> => snapshot(windState);

/**
 * What a component needs of the wind store. It renders again only when that differs. A tab behind
 * another does not follow the store; it catches up in the render that shows it again.
 */
export function useWindValue<T>(pick: (state: Readonly<WindState>) => T): T {
  const shown = useContext(ShownContext);
  return useSyncExternalStoreWithSelector(shown ? follow : ignore, windSnapshot, null, pick, equal);
}

export function useWind(): WindInput {
  return useWindValue((state) => state.now);
}
