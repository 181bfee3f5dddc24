const METERS = String.raw`(\d(?:[\s\u202F]?\d){1,3})(?:,\d+)?\s?m(?:ètres)?(?![\p{L}²])`;
const SUMMIT_HEIGHT = new RegExp(
  String.raw`(?:culmin\p{L}+|s'élève|s'élevant) à (?:une altitude de )?${METERS}`,
  'u',
);
const CLIFF_HEIGHT = new RegExp(
  String.raw`(?:hauteur de|hautes? de|hauts? de|falaises? de) (?:plus de |près de )?${METERS}`,
  'u',
);

/** Reads "culmine à 363 mètres". The height of a sea cliff is also its elevation. */
export function readStatedElevationM(description: string, isSeaCliff: boolean): number | undefined {
  const match =
    SUMMIT_HEIGHT.exec(description) ?? (isSeaCliff ? CLIFF_HEIGHT.exec(description) : null);
  return match?.[1] ? Number(match[1].replace(/\D/g, '')) : undefined;
}
