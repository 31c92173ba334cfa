/** The wind speeds, in knots, at which a setting or a tip changes. Texts quote them by name. */
export const WIND_LIMITS_KN = {
  calm: 3,
  telltalesHang: 4,
  lightAir: 6,
  light: 10,
  moderate: 12,
  fresh: 15,
  strong: 22,
  nearGale: 28,
  gale: 34,
  storm: 48,
} as const;
