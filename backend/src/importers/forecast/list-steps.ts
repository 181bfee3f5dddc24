import { ImportError } from '../../infrastructure/import-error';
import { DETAIL_VARIABLE_RANGES } from './forecast-variables';
import { type FieldSet, formatRunName, type SourceRun } from './group-runs';
import type { Field } from './read-fields';

const MAX_STEP_INTERVAL_HOURS = 6;
/** IFS, the longer model, ends at 360 h. */
const MAX_STEP_HOUR = 360;

const INSTANT_VARIABLES = ['temperatureK', 'eastwardWindMps', 'northwardWindMps'] as const;
export const STEP_VARIABLES = [...INSTANT_VARIABLES, 'precipitationMm'] as const;

export type InstantFields = FieldSet & Record<(typeof INSTANT_VARIABLES)[number], Field>;

export interface Step {
  hour: number;
  fields: FieldSet & Record<(typeof STEP_VARIABLES)[number], Field>;
}

export function hasInstantFields(fields: FieldSet | undefined): fields is InstantFields {
  return INSTANT_VARIABLES.every((variable) => fields?.[variable]);
}

function hasOnlyDetails(fields: FieldSet): boolean {
  return Object.keys(fields).every((variable) => variable in DETAIL_VARIABLE_RANGES);
}

function findStepError(fields: FieldSet, hour: number, previousHour: number): string | undefined {
  if (hour > MAX_STEP_HOUR) return `exceeds the limit of ${MAX_STEP_HOUR} h at step ${hour} h`;
  const missingVariables = STEP_VARIABLES.filter((variable) => !fields[variable]);
  if (missingVariables.length > 0) {
    return `is incomplete: step ${hour} h lacks ${missingVariables.join(', ')}`;
  }
  if (hour - previousHour > MAX_STEP_INTERVAL_HOURS) {
    return `is incomplete: no step between ${previousHour} h and ${hour} h`;
  }
  const startHour = fields.precipitationMm?.product.startHour;
  if (startHour !== 0 && startHour !== previousHour) {
    return `is incomplete: precipitation at ${hour} h starts at ${startHour} h, expected 0 or ${previousHour} h`;
  }
  return undefined;
}

/** Returns the steps after hour 0, ascending. Throws an `ImportError` for an incomplete run. */
export function listSteps({ identity, fieldsByHour }: SourceRun): Step[] {
  return [...fieldsByHour]
    .filter(([hour, fields]) => hour > 0 && !hasOnlyDetails(fields))
    .sort(([left], [right]) => left - right)
    .map(([hour, fields], index, entries) => {
      const stepError = findStepError(fields, hour, entries[index - 1]?.[0] ?? 0);
      if (!stepError) return { hour, fields } as Step;
      const relativePath = Object.values(fields)[0]?.file.relativePath;
      throw new ImportError(`${relativePath}: ${formatRunName(identity)} ${stepError}`);
    });
}
