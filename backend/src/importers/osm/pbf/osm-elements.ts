import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';

/** In the order of a sorted file, which is also that of the format's `MemberType`. */
export const ELEMENT_TYPES = ['node', 'way', 'relation'] as const;
export type ElementType = (typeof ELEMENT_TYPES)[number];

/** OSM coordinates are integers in this unit. */
export const UNITS_PER_DEGREE = 1e7;

/** The unit of the bounding box in a file's header. */
export const NANODEGREES_PER_DEGREE = 1e9;

export type Tags = ReadonlyMap<string, string>;
export type LonLat = [lon: number, lat: number];

export interface OsmHeader {
  bbox?: BoundingBox;
  /** The time up to which the file includes OSM's edits. */
  replicatedAt?: Date;
}

export interface OsmNode {
  id: number;
  tags: Tags;
  position: LonLat;
}

export interface OsmWay {
  id: number;
  tags: Tags;
  nodeIds: number[];
}

export interface OsmMember {
  type: ElementType;
  id: number;
  role: string;
}

export interface OsmRelation {
  id: number;
  tags: Tags;
  members: OsmMember[];
}

/** Parallel arrays. Coordinates are in `UNITS_PER_DEGREE`. */
export interface NodeColumns {
  ids: Float64Array;
  lons: Float64Array;
  lats: Float64Array;
}

/** Each method returns undefined for an element that is not in the file. */
export interface ElementLookup {
  findPosition(nodeId: number): LonLat | undefined;
  /** Finds only the members of selected relations. */
  findMemberWay(wayId: number): OsmWay | undefined;
}
