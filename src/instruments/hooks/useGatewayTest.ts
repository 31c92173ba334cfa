import { useEffect, useRef, useState } from "react";

import type { Gateway } from "@/instruments/gatewayStore";
import { testGateway, type TestOutcome } from "@/instruments/gatewayTest";

export type GatewayTest = {
  running: boolean;
  outcome: TestOutcome | null;
  start: (gateway: Gateway) => void;
  /** Closes the test's socket and forgets its outcome. */
  clear: () => void;
};

export function useGatewayTest(): GatewayTest {
  const [status, setStatus] = useState<TestOutcome | "running" | null>(null);
  const cancel = useRef<() => void>(null);
  useEffect(() => () => cancel.current?.(), []);
  return {
    running: status === "running",
    outcome: status === "running" ? null : status,
    start: (gateway) => {
      cancel.current?.();
      setStatus("running");
      cancel.current = testGateway(gateway, setStatus);
    },
    clear: () => {
      cancel.current?.();
      setStatus(null);
    },
  };
}
