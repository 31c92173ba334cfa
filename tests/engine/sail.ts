import { advise } from "@/engine";

export const TEN_METRES = { lengthM: 10, reefPoints: 2, genoaFurler: true } as const;

export const sail = (twaDeg: number, twsKn: number, boat = {}, tack?) =>
  advise({ twaDeg, twsKn }, { ...TEN_METRES, ...boat }, tack);
