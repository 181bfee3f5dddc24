import polyline from '@googlemaps/polyline-codec';

// The parts of Valhalla's replies that are read: https://valhalla.github.io/valhalla/api/

export interface ValhallaManeuver {
  type: number;
  instruction: string;
  verbal_transition_alert_instruction?: string;
  verbal_pre_transition_instruction?: string;
  /** Seconds. */
  time: number;
  begin_shape_index: number;
  end_shape_index: number;
  roundabout_exit_count?: number;
  ferry?: boolean;
}

export interface ValhallaLeg {
  /** A polyline with 6 decimals. */
  shape: string;
  maneuvers: ValhallaManeuver[];
  /** `length` is in the request's `units`, and `time` in seconds. */
  summary: {
    has_toll: boolean;
    has_ferry: boolean;
    has_highway: boolean;
    length: number;
    time: number;
  };
}

export interface MatrixCell {
  /** Seconds. Null for a pair with no path. */
  time: number | null;
  shape?: string;
}

const SHAPE_DECIMAL_COUNT = 6;

export function decodeShape(shape: string): [lon: number, lat: number][] {
  return polyline.decode(shape, SHAPE_DECIMAL_COUNT).map(([lat, lon]) => [lon, lat]);
}

export function encodeShape(line: readonly [lon: number, lat: number][]): string {
  return polyline.encode(
    line.map(([lon, lat]) => [lat, lon]),
    SHAPE_DECIMAL_COUNT,
  );
}

export interface ValhallaEdge {
  begin_shape_index: number;
  end_shape_index: number;
  sac_scale?: number;
  tunnel?: boolean;
  bridge?: boolean;
  way_id?: number;
  names?: string[];
  begin_heading?: number;
  end_heading?: number;
  end_node?: {
    /** Without the edges of the path itself. `walkability` is absent when it is closed on foot. */
    intersecting_edges?: { begin_heading: number; walkability?: string; use: string }[];
  };
}

/** Both fields are absent for a point that is not matched. */
interface MatchedPoint {
  edge_index?: number;
  /** Metres. */
  distance_from_trace_point?: number;
}

/** The reply of each method of Valhalla's `Actor`. Another method needs only an entry here. */
export interface ValhallaReplies {
  route: { trip: { legs: [ValhallaLeg] } };
  locate: {
    edges: { correlated_lon: number; correlated_lat: number; outbound_reach?: number }[] | null;
    /** Their fields need `verbose`, as does `outbound_reach`. */
    nodes?: { access?: { pedestrian: boolean }; private_access?: boolean }[] | null;
  }[];
  expansion: {
    features: {
      geometry: { coordinates: [lon: number, lat: number][] };
      properties: { cost: number };
    }[];
  };
  matrix: { sources_to_targets: MatrixCell[][] };
  traceAttributes: { edges: ValhallaEdge[]; shape?: string; matched_points?: MatchedPoint[] };
}
export type ValhallaAction = keyof ValhallaReplies;

export type CallValhalla = <Action extends ValhallaAction>(
  action: Action,
  request: object,
) => Promise<ValhallaReplies[Action]>;

/** A request that Valhalla rejected. */
export class ValhallaError extends Error {
  override readonly name = 'ValhallaError';

  constructor(
    message: string,
    readonly code?: number,
  ) {
    super(message);
  }
}
