import { isDeepStrictEqual } from 'node:util';

import { ImportError } from '../../infrastructure/import-error';
import { FORECAST_MODELS, type ForecastModel } from '../../modules/forecast/forecast-models';
import type { RunIdentity } from '../../modules/forecast/forecast-run';
import { ECMWF_CENTER, type Variable } from './forecast-variables';
import type { GribGrid } from './grib/parse-grid';
import type { Field } from './read-fields';

const METEO_FRANCE_CENTERS = [84, 85];
const AROME_PROCESS = 204;
/** Code table 1.3: operational test products and research products. */
const DEMO_PRODUCTION_STATUSES = [1, 2];
/** These apply to every run on the same grid, whatever their reference time. */
const CONSTANT_VARIABLES: readonly Variable[] = ['terrainM', 'landFraction'];

export type FieldSet = Partial<Record<Variable, Field>>;

export interface SourceRun {
  identity: RunIdentity;
  /** The first file of the run, for error messages. */
  relativePath: string;
  grid: GribGrid;
  constants: FieldSet;
  /** By the hour at which the fields are valid, or at which their interval ends. */
  fieldsByHour: Map<number, FieldSet>;
}

export function formatRunName({ model, runTime }: Omit<RunIdentity, 'isDemo'>): string {
  return `${FORECAST_MODELS[model].name} run ${runTime.toISOString().slice(0, 16)}Z`;
}

function identifyModel({ product: { center, generatingProcess }, file }: Field): ForecastModel {
  if (center === ECMWF_CENTER) return 'ifs';
  if (METEO_FRANCE_CENTERS.includes(center) && generatingProcess === AROME_PROCESS) return 'arome';
  throw new ImportError(
    `${file.relativePath}: the model (centre ${center}, generating process ` +
      `${generatingProcess}) is not supported: expected ECMWF IFS or Météo-France AROME`,
  );
}

function identifyRun(field: Field): RunIdentity {
  return {
    model: identifyModel(field),
    runTime: field.product.referenceTime,
    isDemo: DEMO_PRODUCTION_STATUSES.includes(field.product.productionStatus),
  };
}

function createSourceRun(field: Field, constantFields: readonly Field[]): SourceRun {
  const constants = constantFields.filter(({ grid }) => isDeepStrictEqual(grid, field.grid));
  return {
    identity: identifyRun(field),
    relativePath: field.file.relativePath,
    grid: field.grid,
    constants: Object.fromEntries(constants.map((constant) => [constant.variable, constant])),
    fieldsByHour: new Map(),
  };
}

/** Groups `fields` by model and reference time, whatever their files. The oldest run is first. */
export function groupRuns(fields: readonly Field[]): SourceRun[] {
  const constantFields = fields.filter((field) => CONSTANT_VARIABLES.includes(field.variable));
  const runs = new Map<string, SourceRun>();
  for (const field of fields) {
    if (CONSTANT_VARIABLES.includes(field.variable)) continue;
    const key = JSON.stringify(identifyRun(field));
    const run = runs.get(key) ?? createSourceRun(field, constantFields);
    runs.set(key, run);
    if (!isDeepStrictEqual(field.grid, run.grid)) {
      throw new ImportError(
        `${field.file.relativePath}: ${formatRunName(run.identity)} has another grid in ` +
          run.relativePath,
      );
    }
    const hour = field.product.endHour;
    run.fieldsByHour.set(hour, { ...run.fieldsByHour.get(hour), [field.variable]: field });
  }
  return [...runs.values()].sort(
    (left, right) => left.identity.runTime.getTime() - right.identity.runTime.getTime(),
  );
}
