import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";
import { subscribe } from "valtio";

import { entitlementState, isProActive } from "@/pro/proStore";
import { leaveMeasuredWind } from "@/wind/liveWind";

import type { Gateway } from "./gatewayStore";
import { createLinkSession } from "./linkSession";
import { linkState, type LinkStatus } from "./linkStore";

const AWAKE_TAG = "instrument-link";

let endSession: (() => void) | null = null;

// A screen that dims by itself is no reason to drop the link.
const ignoreRefusal = (): void => {};

function closeLink(status: Partial<LinkStatus>): void {
  endSession?.();
  endSession = null;
  Object.assign(linkState, status);
}

function giveUp(status: Partial<LinkStatus>): void {
  closeLink(status);
  leaveMeasuredWind();
}

export function disconnectLink(): void {
  giveUp({ state: "idle", errorCode: null });
}

/** Follows the gateway until Disconnect. Only a tap on Connect calls this. */
export function connectLink(gateway: Gateway): void {
  if (!isProActive()) return;
  closeLink({ state: "connecting", errorCode: null, lastSentenceAt: null });
  const session = createLinkSession(gateway, (errorCode) => giveUp({ state: "error", errorCode }));

  // "inactive" is left alone: iOS reports it while it asks about the local network.
  let inBackground = false;
  const appState = AppState.addEventListener("change", (state) => {
    if (state === "background") session.hangUp();
    else if (state === "active" && inBackground) session.dial();
    if (state !== "inactive") inBackground = state === "background";
  });
  const stopWatchingPro = subscribe(entitlementState, () => {
    if (!isProActive()) disconnectLink();
  });
  activateKeepAwakeAsync(AWAKE_TAG).catch(ignoreRefusal);

  endSession = (): void => {
    session.hangUp();
    appState.remove();
    stopWatchingPro();
    deactivateKeepAwake(AWAKE_TAG).catch(ignoreRefusal);
  };
  session.dial();
}
