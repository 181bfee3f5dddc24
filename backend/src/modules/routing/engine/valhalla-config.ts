import type { ValhallaConfig } from '@valhallajs/valhallajs';

/** Each thread of the engine has a tile cache of its own. */
const TILE_CACHE_BYTES = 256_000_000;

/** The service checks its own, lower limits first. */
const COSTING_LIMITS = {
  max_distance: 5_000_000,
  max_locations: 50,
  max_matrix_distance: 5_000_000,
  max_matrix_location_pairs: 2500,
};

const HIERARCHY_LIMITS = {
  max_up_transitions: { 1: 400, 2: 100 },
  expand_within_distance: { 0: 100_000_000, 1: 20_000, 2: 5000 },
};

/** Valhalla fails to start without these keys, although most belong to unused actions. */
const SERVICE_LIMITS = {
  auto: COSTING_LIMITS,
  pedestrian: {
    ...COSTING_LIMITS,
    min_multimodal_walking_distance: 1,
    max_multimodal_walking_distance: 10_000,
  },
  trace: {
    max_distance: 1_000_000,
    max_shape: 100_000,
    max_gps_accuracy: 100,
    max_search_radius: 100,
    max_alternates: 3,
    max_alternates_shape: 100,
  },
  isochrone: {
    max_contours: 4,
    max_time_contour: 120,
    max_distance: 25_000,
    max_locations: 1,
    max_distance_contour: 200,
  },
  skadi: { max_shape: 750_000, min_resample: 10 },
  allow_hard_exclusions: true,
  max_exclude_locations: 100_000,
  max_reachability: 100,
  max_radius: 200,
  max_timedep_distance: 500_000,
  max_alternates: 2,
  max_exclude_polygons_length: 10_000,
  max_exclude_polygons_vertices: 100,
  min_linear_cost_factor: 1,
  max_linear_cost_edges: 50_000,
};

/**
 * Returns the configuration of the engine and of the graph builder. The package's `getConfig` needs
 * Python. The keys and their defaults are documented in its `valhalla_build_config` script.
 */
export function createValhallaConfig(
  graphDirectory: string,
  builderOptions: { admin?: string; concurrency?: number } = {},
): ValhallaConfig {
  return {
    logging: { type: '' },
    mjolnir: {
      tile_dir: graphDirectory,
      max_cache_size: TILE_CACHE_BYTES,
      use_lru_mem_cache: true,
      // The admin builder reads four nodes. Its default reserves 450 MB, for those of the planet.
      id_table_size: 1000,
      include_driveways: true,
      data_processing: { build_bounding_circles: true },
      ...builderOptions,
    },
    loki: {
      actions: ['expansion', 'locate', 'route', 'sources_to_targets', 'trace_attributes'],
      use_connectivity: true,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: 35_000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
        mvt_max_age: '1800',
      },
    },
    thor: {
      bidirectional_astar: { hierarchy_limits: HIERARCHY_LIMITS },
      costmatrix: { hierarchy_limits: HIERARCHY_LIMITS },
    },
    meili: {
      mode: 'auto',
      customizable: ['search_radius', 'interpolation_distance'],
      default: {
        sigma_z: 4.07,
        gps_accuracy: 5,
        beta: 3,
        max_route_distance_factor: 5,
        max_route_time_factor: 5,
        max_search_radius: 100,
        breakage_distance: 2000,
        interpolation_distance: 10,
        search_radius: 50,
        turn_penalty_factor: 0,
      },
      grid: { size: 500, cache_size: 100_240 },
    },
    service_limits: SERVICE_LIMITS,
  };
}
