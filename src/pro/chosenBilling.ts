import { Platform } from "react-native";

import type { Billing } from "./billing";
import { demoBilling } from "./demoBilling";
import { findNativeStore } from "./nativeStore";
import { createStoreBilling } from "./storeBilling";

/** Never true in a release build for a phone, whether or not the native module is there. */
export const USES_DEMO_STORE: boolean = __DEV__ || Platform.OS === "web";

let billing: Billing | undefined;

export function chosenBilling(): Billing {
  billing ??= USES_DEMO_STORE ? demoBilling : createStoreBilling(findNativeStore());
  return billing;
}
