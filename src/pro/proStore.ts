import { AppState } from "react-native";
import * as v from "valibot";
import { proxy, useSnapshot } from "valtio";

import { loadAndKeep, StoredTime } from "@/storage";

import { entitlementNow, type Entitlement, type PurchaseResult } from "./billing";
import { chosenBilling, USES_DEMO_STORE } from "./chosenBilling";
import { loadDemoStore } from "./demoBilling";
import { findNativeStore } from "./nativeStore";

const NO_ENTITLEMENT: Entitlement = { proActive: false, productId: "", verifiedAt: null };

/** The store's last definite answer. It stands for as long as the boat is offline. */
export const entitlementState = proxy<Entitlement>({ ...NO_ENTITLEMENT });

/** The product has to match, so that a demo purchase unlocks nothing in a release build. */
export function isProActive(entitlement: Readonly<Entitlement> = entitlementState): boolean {
  return entitlement.proActive && entitlement.productId === chosenBilling().productId;
}

export function useProActive(): boolean {
  return isProActive(useSnapshot(entitlementState));
}

export async function loadEntitlement(): Promise<void> {
  const cache = loadAndKeep<Entitlement>({
    key: "entitlement",
    state: entitlementState,
    fields: { proActive: v.boolean(), productId: v.string(), verifiedAt: v.nullable(StoredTime) },
    defaults: () => NO_ENTITLEMENT,
  });
  await Promise.all([cache, USES_DEMO_STORE && loadDemoStore()]);
}

let newestCheck = 0;

export async function checkEntitlement(): Promise<void> {
  const check = ++newestCheck;
  const answer = await chosenBilling()
    .currentEntitlement()
    .catch(() => null);
  // A slow answer must not undo a purchase made since it was asked for.
  if (!answer || check !== newestCheck) return;
  if (answer.proActive || entitlementState.proActive) Object.assign(entitlementState, answer);
}

/** Checks now, on each return to the app, and when the store reports a change. Returns how to stop. */
export function watchEntitlement(): () => void {
  void checkEntitlement();
  const returning = AppState.addEventListener("change", (state) => {
    if (state === "active") void checkEntitlement();
  });
  const changes = USES_DEMO_STORE
    ? undefined
    : findNativeStore()?.addListener("onPurchasesChanged", () => void checkEntitlement());
  return () => {
    returning.remove();
    changes?.remove();
  };
}

export async function askStoreTo(action: "buy" | "restore"): Promise<PurchaseResult> {
  const billing = chosenBilling();
  const result = await billing[action]();
  if (result === "success") {
    newestCheck += 1;
    Object.assign(entitlementState, entitlementNow(billing.productId, true));
  } else await checkEntitlement();
  return result;
}
