import type { Format } from "@/instruments/readings";

/** True wind off the bow, with port negative. */
export type SetWind = { twaDeg: number; twsKn: number };

const hexByte = (byte: number): string => byte.toString(16).toUpperCase().padStart(2, "0");

/** Written apart from the app's own checksum code, so that each is a check on the other. */
export function withChecksum(body: string): string {
  return `$${body}*${hexByte(Buffer.from(body, "latin1").reduce((sum, byte) => sum ^ byte, 0))}`;
}

export function withBadChecksum(line: string): string {
  return line.replace(/\*([\dA-F]{2})$/i, (_, sum: string) => `*${hexByte(parseInt(sum, 16) ^ 1)}`);
}

/** NMEA 2000 goes out in the SeaSmart encoding, which has a checksum that can be spoiled. */
export function windLine({ twaDeg, twsKn }: SetWind, format: Format): string {
  const clockwiseDeg = (twaDeg + 360) % 360;
  if (format === "n0183") {
    return withChecksum(`WIMWV,${String(clockwiseDeg).padStart(3, "0")},T,${twsKn.toFixed(1)},N,A`);
  }
  const data = Buffer.from([0, 0, 0, 0, 0, 0xfb, 0xff, 0xff]);
  data.writeUInt16LE(Math.round((twsKn * 185_200) / 3600), 1);
  data.writeUInt16LE(Math.round((clockwiseDeg * Math.PI * 10_000) / 180), 3);
  return withChecksum(`PCDIN,01FD02,00000000,23,${data.toString("hex").toUpperCase()}`);
}
