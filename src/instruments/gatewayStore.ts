import * as v from "valibot";
import { proxy } from "valtio";

import { loadAndKeep } from "@/storage";

import { MOST_PORT, TRANSPORTS, type Transport } from "./gatewayEntry";
import { FORMATS, type Format } from "./readings";

export type Gateway = { host: string; port: number; transport: Transport; format: Format };

const NO_GATEWAY: Gateway = { host: "", port: 10110, transport: "tcp", format: "n0183" };

/** The connection form, as last filled in. */
export const gatewayState = proxy<Gateway>({ ...NO_GATEWAY });

export function loadGateway(): Promise<void> {
  return loadAndKeep<Gateway>({
    key: "connection",
    state: gatewayState,
    fields: {
      host: v.string(),
      port: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MOST_PORT)),
      transport: v.picklist(TRANSPORTS),
      format: v.picklist(FORMATS),
    },
    defaults: () => NO_GATEWAY,
  });
}

export function rememberGateway(gateway: Gateway): void {
  Object.assign(gatewayState, gateway);
}
