import type { ForecastGrid } from './forecast-grid';
import type { ForecastModel } from './forecast-models';
import type { StepLayout } from './step-blocks';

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
  /** A record of quantized values per cell: see `VALUE_OFFSET`. */
  cellValues: Int16Array;
}

export interface ForecastRun extends RunIdentity {
  grid: ForecastGrid;
  /** The altitude of each cell in the model, or NaN when it is unknown. */
  terrainM: Float32Array;
  /** A `CELL_TYPE` per cell. */
  cellTypes: Uint8Array;
  aggregates: DayAggregate[];
  /** Null for a run that was stored with its days only. */
  stepLayout: StepLayout | null;
}

export interface StoredRun extends RunIdentity {
  id: string;
}
