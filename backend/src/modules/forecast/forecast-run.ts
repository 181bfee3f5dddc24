import type { ForecastGrid } from './forecast-grid';
import type { ForecastModel } from './forecast-models';

export interface RunIdentity {
  model: ForecastModel;
  runTime: Date;
  /** True for a test or research product, which the app labels as demo data. */
  isDemo: boolean;
}

/** The values of one Paris day, aggregated from its midnight to `endTime`. */
export interface DayAggregate {
  date: string;
  endTime: Date;
  /** False for a checkpoint, from which a run that starts at `endTime` continues the day. */
  isComplete: boolean;
  /** `VALUES_PER_CELL` quantized values per cell. */
  cellValues: Int16Array;
}

export interface ForecastRun extends RunIdentity {
  grid: ForecastGrid;
  /** The altitude of each cell in the model, or NaN when it is unknown. */
  terrainM: Float32Array;
  /** A `CELL_TYPE` per cell. */
  cellTypes: Uint8Array;
  aggregates: DayAggregate[];
}

export interface StoredRun extends RunIdentity {
  id: string;
}
