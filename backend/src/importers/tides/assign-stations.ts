import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import { least } from 'd3-array';
import Flatbush from 'flatbush';
import type { Feature, Polygon } from 'geojson';

import { isInFrance } from '../../geography/is-in-france';
import type { CoastPoint } from '../../geography/tide-stations';
import {
  CELL_COUNT,
  CELL_M,
  COLUMN_COUNT,
  COST_UNIT_M,
  getCellCenter,
  getCellIndex,
  propagateDistances,
  rasterizeLand,
  UNREACHED,
} from './sea-grid';

const OCEAN_POINT = { lon: -4, lat: 46 };
/** The longest stretch of open coast without a station, along the Landes, is 290 km. */
const MAX_RANGE_M = 160_000;
/** A station farther than this from the sea's cells is on a river. */
const MAX_SNAP_DISTANCE_M = 2000;

/** The open sea is the water that passages of twice this half-width join to the ocean. */
const OPEN_SEA_MIN_SHORE_DISTANCE_M = 500;
/** An inlet is the water that is farther than this from the open sea. */
const INLET_MIN_DEPTH_M = 4000;

/** Points on this lattice locate the forts and islets that the outlines lack. */
const OFFSHORE_SPACING_CELLS = 6;
const OFFSHORE_RANGE_M = [1000, 12_000] as const;

interface StationSite extends Coordinates {
  /** The distance by sea within which a sheltered station applies. It then outranks any other. */
  rangeM?: number;
}

function listCells(isIncluded: (cellIndex: number) => boolean): number[] {
  const cells: number[] = [];
  for (let cell = 0; cell < CELL_COUNT; cell++) if (isIncluded(cell)) cells.push(cell);
  return cells;
}

function createNearestCellFinder(cells: readonly number[]): (position: Coordinates) => number {
  const tree = new Flatbush(cells.length);
  for (const { lon, lat } of cells.map(getCellCenter)) tree.add(lon, lat);
  tree.finish();
  return (position) =>
    least(
      tree.neighbors(position.lon, position.lat, 20).map((index) => cells[index]!),
      (cell) => computeDistanceM(position, getCellCenter(cell)),
    )!;
}

/** Lists points of the French coast, each with the station that is nearest by sea. */
export function assignStations(
  lands: readonly Feature<Polygon>[],
  stations: readonly StationSite[],
): CoastPoint[] {
  const isLand = rasterizeLand(lands);
  const isWater = (cell: number): boolean => isLand[cell] === 0;
  const measureFrom = (cells: number[], rangeM: number, isPassable = isWater): Uint16Array =>
    propagateDistances(
      cells.map((cellIndex) => ({ cellIndex, rangeM })),
      isPassable,
    ).costs;

  const shoreCells = listCells(
    (cell) =>
      isWater(cell) && [1, -1, COLUMN_COUNT, -COLUMN_COUNT].some((step) => isLand[cell + step]),
  );
  const shoreCosts = measureFrom(shoreCells, OFFSHORE_RANGE_M[1]);
  const getShoreDistanceM = (cell: number): number => shoreCosts[cell]! * COST_UNIT_M + CELL_M;
  const oceanCells = [getCellIndex(OCEAN_POINT)];
  const oceanCosts = measureFrom(oceanCells, 2e6);
  const openSeaCosts = measureFrom(
    oceanCells,
    2e6,
    (cell) => isWater(cell) && getShoreDistanceM(cell) >= OPEN_SEA_MIN_SHORE_DISTANCE_M,
  );
  const inletCosts = measureFrom(
    listCells((cell) => openSeaCosts[cell] !== UNREACHED && getShoreDistanceM(cell) < 1000),
    INLET_MIN_DEPTH_M,
  );

  const findSeaCell = createNearestCellFinder(
    shoreCells.filter((cell) => oceanCosts[cell] !== UNREACHED),
  );
  const sources = stations
    .map((station, stationIndex) => ({ ...station, stationIndex, cellIndex: findSeaCell(station) }))
    .filter((site) => computeDistanceM(site, getCellCenter(site.cellIndex)) < MAX_SNAP_DISTANCE_M);
  const layers = [
    sources.map((site) => ({ ...site, rangeM: site.rangeM ?? MAX_RANGE_M })),
    // A sheltered station must not hide the coast beyond its range from the others.
    sources.filter(({ rangeM }) => !rangeM).map((site) => ({ ...site, rangeM: MAX_RANGE_M })),
  ].map((sites) => ({ sites, ...propagateDistances(sites, isWater) }));

  function createPoint(cell: number): CoastPoint[] {
    const position = getCellCenter(cell);
    // The grid closes a channel under about 400 m wide, such as the entrance of a ria.
    const isEnclosed = oceanCosts[cell] === UNREACHED;
    const seaCell = isEnclosed ? findSeaCell(position) : cell;
    const gapM = computeDistanceM(position, getCellCenter(seaCell));
    const layer = least(layers, ({ costs }) => costs[seaCell])!;
    if (layer.costs[seaCell] === UNREACHED || gapM > 20_000 || !isInFrance(position)) return [];
    const distanceM = layer.costs[seaCell]! * COST_UNIT_M + gapM;
    const isInInlet = inletCosts[seaCell] === UNREACHED && openSeaCosts[seaCell] === UNREACHED;
    return [
      [
        Number(position.lon.toFixed(3)),
        Number(position.lat.toFixed(3)),
        layer.sites[layer.sourceIndexes[seaCell]!]!.stationIndex,
        Math.round(distanceM / 1000),
        (isInInlet || gapM > INLET_MIN_DEPTH_M / 2) && distanceM > INLET_MIN_DEPTH_M ? 1 : 0,
      ],
    ];
  }

  const offshoreCells = listCells(
    (cell) =>
      (cell % COLUMN_COUNT) % OFFSHORE_SPACING_CELLS === 0 &&
      Math.floor(cell / COLUMN_COUNT) % OFFSHORE_SPACING_CELLS === 0 &&
      shoreCosts[cell] !== UNREACHED &&
      getShoreDistanceM(cell) >= OFFSHORE_RANGE_M[0],
  );
  return [...shoreCells, ...offshoreCells].flatMap(createPoint);
}
