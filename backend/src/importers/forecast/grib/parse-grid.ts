import { assertSectionLength, findSection, readSignedInteger } from './sections';

/** Bounds the memory that one message can request. The global IFS grid has 1,038,240 points. */
const MAX_POINT_COUNT = 2_000_000;

const MICRODEGREES_PER_DEGREE = 1e6;
const FULL_CIRCLE_MICRODEGREES = 360 * MICRODEGREES_PER_DEGREE;
const SCANNING_MODE = { northToSouth: 0, southToNorth: 0x40 };
const DEFAULT_BASIC_ANGLES = [0, 0xffff_ffff];

/** A regular grid in degrees, whose rows run from west to east. */
export interface GribGrid {
  columnCount: number;
  rowCount: number;
  firstLon: number;
  firstLat: number;
  lonStep: number;
  /** Negative when the first row is the northernmost. */
  latStep: number;
}

/** Parses section 3, with grid definition template 3.0. */
export function parseGrid(message: Buffer): GribGrid {
  const section = findSection(message, 3, 14);
  const template = section.readUInt16BE(12);
  if (template !== 0) throw new Error(`grid definition template 3.${template} is not supported`);
  assertSectionLength(section, 72);

  const pointCount = section.readUInt32BE(6);
  const columnCount = section.readUInt32BE(30);
  const rowCount = section.readUInt32BE(34);
  if (pointCount > MAX_POINT_COUNT) {
    throw new Error(`point count (${pointCount}) exceeds the limit of ${MAX_POINT_COUNT}`);
  }
  if (columnCount < 2 || rowCount < 2 || columnCount * rowCount !== pointCount) {
    throw new Error(`grid size (${columnCount} x ${rowCount}) is invalid for ${pointCount} points`);
  }
  const basicAngle = section.readUInt32BE(38);
  if (!DEFAULT_BASIC_ANGLES.includes(basicAngle)) {
    throw new Error(`basic angle ${basicAngle} is not supported`);
  }
  const scanningMode = section.readUInt8(71);
  if (!Object.values(SCANNING_MODE).includes(scanningMode)) {
    throw new Error(`scanning mode ${scanningMode} is not supported`);
  }

  const firstLat = readSignedInteger(section, 46, 4);
  const firstLon = readSignedInteger(section, 50, 4);
  const latSpan = readSignedInteger(section, 55, 4) - firstLat;
  const lonDifference = readSignedInteger(section, 59, 4) - firstLon;
  const lonSpan = lonDifference < 0 ? lonDifference + FULL_CIRCLE_MICRODEGREES : lonDifference;
  const expectedLatSign = scanningMode === SCANNING_MODE.southToNorth ? 1 : -1;
  if (lonSpan <= 0 || Math.sign(latSpan) !== expectedLatSign) {
    throw new Error(`the first and last grid points contradict scanning mode ${scanningMode}`);
  }
  return {
    columnCount,
    rowCount,
    firstLon: firstLon / MICRODEGREES_PER_DEGREE,
    firstLat: firstLat / MICRODEGREES_PER_DEGREE,
    lonStep: lonSpan / (columnCount - 1) / MICRODEGREES_PER_DEGREE,
    latStep: latSpan / (rowCount - 1) / MICRODEGREES_PER_DEGREE,
  };
}
