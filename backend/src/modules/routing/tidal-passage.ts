import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { Route } from '@vadrouille/domain/routing/route';
import { predictTides } from '@vadrouille/domain/tides/predict-tides';
import { listLowWaters } from '@vadrouille/domain/tides/tide';

import { findTideModel } from '../../geography/tide-stations';

/** A tidal way can cross an estuary that the coastline omits. */
const SHORE_RADIUS_M = 5000;
/** A route that is kept on a device may be followed after its day of travel. */
const DAY_COUNT = 3;

export function findTidalPassage(position: Coordinates, date: string): Route['tidalPassage'] {
  const model = findTideModel(position, SHORE_RADIUS_M);
  if (!model || !/^[12]/.test(date)) return undefined;
  const { station, extremes } = predictTides({ ...model, hasTidalPassage: true }, date, DAY_COUNT);
  return { station, lowWaters: listLowWaters(extremes) };
}
