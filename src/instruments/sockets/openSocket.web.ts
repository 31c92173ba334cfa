import type { SocketOpener } from "./socket";

/** A browser has neither TCP nor UDP, so the preview reads text frames from a WebSocket. */
export const openSocket: SocketOpener = ({ host, port }, listener) => {
  const socket = new WebSocket(`ws://${host || location.hostname}:${port}`);
  let opened = false;
  socket.onopen = (): void => {
    opened = true;
  };
  socket.onmessage = ({ data }): void => listener.onChunk(String(data));
  // Browsers hide why a connection failed; a refusal is the likeliest cause.
  socket.onclose = (): void => listener.onEnd(opened ? "closed" : "refused");
  return () => socket.close();
};
