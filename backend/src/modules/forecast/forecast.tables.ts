import type { Generated } from 'kysely';

import type { ForecastGrid } from './forecast-grid';
import type { DayAggregate, RunIdentity } from './forecast-run';
import type { StepBlock, StepLayout } from './step-blocks';

/** One run per model. Buffers contain the little-endian typed arrays of a `ForecastRun`. */
interface ForecastRunsTable extends RunIdentity {
  /** New at each import, so it also identifies the content. */
  id: Generated<string>;
  grid: ForecastGrid;
  terrain: Buffer;
  cellTypes: Buffer;
  stepLayout: StepLayout | null;
}

interface ForecastAggregatesTable extends Omit<DayAggregate, 'cellValues'> {
  runId: string;
  cellValues: Buffer;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    forecastRuns: ForecastRunsTable;
    forecastAggregates: ForecastAggregatesTable;
    forecastStepBlocks: StepBlock & { runId: string };
  }
}
