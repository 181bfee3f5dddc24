import { EXTRAPOLATION_ELEVATION_M } from '@vadrouille/domain/climate/climate';
import { clampValue } from '@vadrouille/domain/math/clamp-value';

import { addLayer, type ClimateSite, type Layer } from './layer';

/** Relief layers store a share as this many units. */
export const SHARE_UNITS = 100;

/** A site that stands higher above its surroundings has a wrong altitude, which is lowered. */
const MAX_HEIGHT = { flatM: 300, perRoughness: 4 };
const MAX_CLIFF_HEIGHT_M = 60;

/** The terrain around each node, averaged with Gaussian weights. */
export interface Relief {
  /** Altitude within 1.5 km and within 3 km, and the share of sea within 3 km. */
  local: Layer;
  /** Altitude within 20 km, roughness, eastward and northward rise, and sea within 10 km. */
  regional: Layer;
}

/** The position of a site in the terrain around it. */
export interface Exposure {
  elevationM: number;
  /** The site's height above the ground within about 1.5 km. Negative in a valley. */
  localHeightM: number;
  /** The mean altitudes within about 3 km and 20 km. */
  nearElevationM: number;
  regionalElevationM: number;
  /** The standard deviation of altitude within about 5 km. */
  roughnessM: number;
  /** The rise of the terrain over 20 km, which tells a windward slope from a leeward one. */
  eastwardRiseM: number;
  northwardRiseM: number;
  /** The shares of sea within about 3 km and 10 km. A cape has more than a straight coast. */
  coastShare: number;
  seaShare: number;
}

export function computeExposure(relief: Relief, site: ClimateSite): Exposure {
  const local: [number, number, number] = [0, 0, 0];
  const regional: [number, number, number, number, number] = [0, 0, 0, 0, 0];
  addLayer(local, relief.local, site, 1);
  addLayer(regional, relief.regional, site, 1);
  const maxHeightM = MAX_HEIGHT.flatM + MAX_HEIGHT.perRoughness * regional[1];
  const elevationM = Math.min(site.elevationM, local[0] + maxHeightM);
  return {
    elevationM,
    localHeightM: elevationM - local[0],
    nearElevationM: local[1],
    coastShare: local[2] / SHARE_UNITS,
    regionalElevationM: regional[0],
    roughnessM: regional[1],
    eastwardRiseM: regional[2],
    northwardRiseM: regional[3],
    seaShare: regional[4] / SHARE_UNITS,
  };
}

// The features are part of the model's file format. Each is scaled so that one unit changes the
// logarithm of its variable by about 1, which is the prior of its coefficient.

export function listRainFeatures(exposure: Exposure): number[] {
  const capElevationKm = (elevationM: number): number =>
    Math.min(elevationM, EXTRAPOLATION_ELEVATION_M) / 1000;
  return [
    capElevationKm(exposure.elevationM) / 2,
    capElevationKm(exposure.nearElevationM),
    capElevationKm(exposure.regionalElevationM),
    exposure.eastwardRiseM / 1000,
    exposure.northwardRiseM / 1000,
    exposure.seaShare,
  ];
}

export function listWindFeatures(exposure: Exposure): number[] {
  const { elevationM, localHeightM, regionalElevationM, roughnessM, coastShare } = exposure;
  return [
    // The sea's share of a cliff's height counts in the features of the coast.
    (Math.asinh(localHeightM / 150) * (1 - Math.sqrt(coastShare))) / 2,
    Math.asinh((elevationM - regionalElevationM) / 200) / 5,
    Math.asinh(roughnessM / 100) / 5,
    Math.sqrt(coastShare),
    // A cliff takes more of the sea wind than a beach.
    (Math.sqrt(coastShare) * Math.asinh(clampValue(elevationM, 0, MAX_CLIFF_HEIGHT_M) / 20)) / 3,
    exposure.seaShare / 2,
  ];
}
