import { loadBoats } from "@/boats/boatsStore";
import { loadGateway } from "@/instruments/gatewayStore";
import { loadEntitlement } from "@/pro/proStore";
import { loadSettings } from "@/settings/settingsStore";
import { dismissTrouble } from "@/storage";
import { loadWind } from "@/wind/keptWind";

/** Fills every store before the first screen shows. It opens no socket and never rejects. */
export async function loadStores(): Promise<void> {
  dismissTrouble();
  await Promise.all([loadSettings(), loadBoats(), loadWind(), loadEntitlement(), loadGateway()]);
}
