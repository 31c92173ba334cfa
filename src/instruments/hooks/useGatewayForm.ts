import { useState } from "react";

import { readHost, readPort } from "@/instruments/gatewayEntry";
import { gatewayState, rememberGateway, type Gateway } from "@/instruments/gatewayStore";

type FormFields = Omit<Gateway, "port"> & { port: string };

export type GatewayForm = {
  fields: FormFields;
  change: (fields: Partial<FormFields>) => void;
  /** An empty host is no error until the field has been touched or a button tried. */
  hostError: ReturnType<typeof readHost>["error"];
  portError: ReturnType<typeof readPort>["error"];
  /** The gateway that the form describes, which it then shows tidied. Null if it has errors. */
  submit: () => Gateway | null;
};

function gatewayOf(fields: FormFields): Gateway | null {
  const address = readHost(fields.host, fields.transport).value;
  const port = address?.port ?? readPort(fields.port).value;
  return address && port !== undefined ? { ...fields, host: address.host, port } : null;
}

const fieldsOf = (gateway: Gateway): FormFields => ({ ...gateway, port: String(gateway.port) });

/** The fields of Connection. Whenever they are sound, they are remembered. */
export function useGatewayForm(): GatewayForm {
  const [fields, setFields] = useState(() => fieldsOf(gatewayState));
  const [hostTouched, setHostTouched] = useState(false);
  const host = readHost(fields.host, fields.transport);
  return {
    fields,
    change: (changed) => {
      const next = { ...fields, ...changed };
      const gateway = gatewayOf(next);
      if (gateway) rememberGateway(gateway);
      const pastedPort = changed.host && readHost(changed.host, next.transport).value?.port;
      setFields(pastedPort ? { ...next, port: String(pastedPort) } : next);
      if (changed.host !== undefined) setHostTouched(true);
    },
    hostError: hostTouched ? host.error : undefined,
    portError: readPort(fields.port).error,
    submit: () => {
      const gateway = gatewayOf(fields);
      if (gateway) setFields(fieldsOf(gateway));
      setHostTouched(true);
      return gateway;
    },
  };
}
