import { followMeasuredWind } from "@/wind/liveWind";

import type { Gateway } from "./gatewayStore";
import { linkState, type LinkFault } from "./linkStore";
import { listenTo, type Listening } from "./listen";
import type { SocketFault } from "./sockets/socket";

export const STALE_AFTER_MS = 10_000;
const REDIAL_AFTER_MS = 30_000;
const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 30_000;

/** However fast lines arrive, the screen changes no more often than this. */
const REPORT_EVERY_MS = 500;

type Timer = ReturnType<typeof setTimeout> | undefined;

export type LinkSession = {
  /** Opens a socket now, in place of any that is open. */
  dial: () => void;
  /** Closes the socket and stops every timer. Live advice goes stale. */
  hangUp: () => void;
};

/** The link's state machine, the same for every transport. */
export function createLinkSession(
  gateway: Gateway,
  onFirstAttemptFailed: (fault: SocketFault) => void,
): LinkSession {
  let listening: Listening | null = null;
  let windsReported = 0;
  let everLive = false;
  let unreported = false;
  let reportTimer: Timer;
  /** Going stale or redialling, whichever comes next. A wind reading puts it off. */
  let deadline: Timer;

  function after(delayMs: number, action: () => void): void {
    clearTimeout(deadline);
    deadline = setTimeout(action, delayMs);
  }

  function redial(lastWaitMs: number): void {
    open();
    const waitMs = Math.min(2 * lastWaitMs, LONGEST_WAIT_MS);
    after(waitMs, () => redial(waitMs));
  }

  function goStale(fault: LinkFault): void {
    Object.assign(linkState, { state: "stale", errorCode: fault });
    after(REDIAL_AFTER_MS + FIRST_WAIT_MS, () => redial(FIRST_WAIT_MS));
  }

  function expectWindWithin(delayMs: number): void {
    after(delayMs, () => {
      if (listening && listening.feed.heard.winds > windsReported) report();
      else goStale(listening?.feed.diagnose(Date.now()) ?? "silent");
    });
  }

  function report(): void {
    if (!listening) return;
    const { feed } = listening;
    const { winds, windAtMs, sentenceAtMs } = feed.heard;
    if (sentenceAtMs !== null) linkState.lastSentenceAt = new Date(sentenceAtMs).toISOString();

    // The advice changes only when a reading has come, so a stale screen keeps the last one exactly.
    const wind = winds > windsReported ? feed.windAt(windAtMs) : null;
    if (wind) {
      windsReported = winds;
      everLive = true;
      followMeasuredWind(wind, feed.apparentAt(windAtMs), windAtMs);
      Object.assign(linkState, { state: "live", errorCode: null });
      expectWindWithin(STALE_AFTER_MS - Math.max(0, Date.now() - windAtMs));
    } else if (linkState.state === "stale") linkState.errorCode = feed.diagnose(Date.now());
  }

  function onData(): void {
    unreported = reportTimer !== undefined;
    if (unreported) return;
    report();
    reportTimer = setTimeout(() => {
      reportTimer = undefined;
      if (unreported) onData();
    }, REPORT_EVERY_MS);
  }

  function onEnd(fault: SocketFault): void {
    report();
    close();
    if (!everLive) onFirstAttemptFailed(fault);
    else if (linkState.state === "live") goStale(fault);
    else linkState.errorCode = fault;
  }

  function close(): void {
    listening?.stop();
    listening = null;
    clearTimeout(reportTimer);
    reportTimer = undefined;
  }

  function open(): void {
    close();
    windsReported = 0;
    listening = listenTo(gateway, onData, onEnd);
  }

  return {
    dial(): void {
      // A link that is picked up again is stale already, so it goes straight to redialling.
      if (everLive) return redial(FIRST_WAIT_MS * 2);
      open();
      expectWindWithin(STALE_AFTER_MS);
    },
    hangUp(): void {
      close();
      clearTimeout(deadline);
      if (linkState.state === "live") linkState.state = "stale";
    },
  };
}
