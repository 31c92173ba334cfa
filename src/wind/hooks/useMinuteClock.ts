import { useEffect, useState } from "react";
import { AppState } from "react-native";

const MINUTE_MS = 60_000;

/** The time, read again each minute and when the app returns, since timers sleep with it. */
export function useMinuteClock(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const read = (): void => setNowMs(Date.now());
    const timer = setInterval(read, MINUTE_MS);
    const returning = AppState.addEventListener("change", read);
    return () => {
      clearInterval(timer);
      returning.remove();
    };
  }, []);
  return nowMs;
}
