import { getMonthDayCount, MONTHS } from '@vadrouille/domain/climate/climate';
import { computeMonthDaylightHours } from '@vadrouille/domain/climate/daylight';
import { KMH_PER_MPS } from '@vadrouille/domain/units/conversions';
import { z } from 'zod';

import { FRANCE_MAX_ELEVATION_M, FRANCE_MIN_ELEVATION_M } from '../../geography/is-in-france';
import type { ClimateVariable } from '../../modules/climate/climate-variables';
import type { ClimateSite } from '../../modules/climate/layer';
import {
  allowBlank,
  allowNumericText,
  latitude,
  longitude,
  requiredText,
} from '../files/field-schemas';

const STATION_ID_LENGTH = 8;

function createNumberSchema(min: number, max: number): z.ZodType<number> {
  return allowNumericText(z.number().min(min).max(max));
}

/** One month of one station. The keys are the columns of the CSV format. */
export const normalsRowSchema = z.object({
  // A spreadsheet drops the leading zero.
  station_id: requiredText.overwrite((id) => id.padStart(STATION_ID_LENGTH, '0')),
  lat: latitude,
  lon: longitude,
  // An integer, so that "1,155" is rejected instead of being read as 1.155 m.
  alt_m: allowNumericText(z.int().min(FRANCE_MIN_ELEVATION_M).max(FRANCE_MAX_ELEVATION_M)),
  month: allowNumericText(z.int().min(1).max(12)),
  tmax_c: allowBlank(createNumberSchema(-50, 50)),
  tmin_c: allowBlank(createNumberSchema(-50, 50)),
  rain_mm: allowBlank(createNumberSchema(0, 5000)),
  rain_days: allowBlank(createNumberSchema(0, 31)),
  sunshine_h: allowBlank(createNumberSchema(0, 744)),
  wind_ms: allowBlank(createNumberSchema(0, 50)),
});
export type NormalsRow = z.infer<typeof normalsRowSchema>;

export interface Station extends ClimateSite {
  id: string;
  /** Twelve values, January first, or undefined when any month is missing. */
  normals: Record<ClimateVariable, number[] | undefined>;
}

export function createStation(rows: readonly [NormalsRow, ...NormalsRow[]]): Station {
  const [{ station_id: id, lat, lon, alt_m: elevationM }] = rows;

  function listValues(
    column: Exclude<keyof NormalsRow, 'station_id'>,
    convertValue: (value: number, month: number) => number = (value) => value,
  ): number[] | undefined {
    const values = MONTHS.map((month) =>
      convertValue(rows.find((row) => row.month === month)?.[column] ?? NaN, month),
    );
    return values.some(Number.isNaN) ? undefined : values;
  }

  const normals = {
    avgHighC: listValues('tmax_c'),
    avgLowC: listValues('tmin_c'),
    rainMm: listValues('rain_mm'),
    rainShare: listValues('rain_days', (days, month) => days / getMonthDayCount(month)),
    sunshineShare: listValues(
      'sunshine_h',
      (hours, month) => hours / computeMonthDaylightHours({ lat, lon }, month),
    ),
    meanWindKmh: listValues('wind_ms', (speed) => speed * KMH_PER_MPS),
  };
  return { id, lat, lon, elevationM, normals };
}
