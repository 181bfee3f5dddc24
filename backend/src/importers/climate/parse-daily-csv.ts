import { MONTHS } from '@vadrouille/domain/climate/climate';
import { groupBy } from '@vadrouille/domain/collections/group-by';
import { mean } from 'd3-array';
import { z } from 'zod';

import { ImportError } from '../../infrastructure/import-error';
import { parseOrThrow } from '../files/field-schemas';
import { type CsvHeader, type CsvLayout, readCsvRows } from '../files/read-csv';
import { type NormalsRow, normalsRowSchema } from './station';

/** Météo-France's daily observations (`Q_<department>_…_RR-T-Vent.csv.gz`). */
export const DAILY_LAYOUT: CsvLayout = {
  name: 'daily observations',
  requiredColumns: ['numposte', 'lat', 'lon', 'alti', 'aaaammjj', 'ffm', 'fxy'],
};

const MIN_DAY_COUNT_PER_MONTH = 15;

const { shape } = normalsRowSchema;
const dailyRowSchema = z.object({
  numposte: shape.station_id,
  lat: shape.lat,
  lon: shape.lon,
  alti: shape.alt_m,
  aaaammjj: z.string().regex(/^\d{4}(0[1-9]|1[0-2])\d\d$/, 'must be a date such as 20250131'),
  ffm: shape.wind_ms,
});

/**
 * Returns the monthly mean wind of each station that measured it in every month. Wind varies little
 * between years, unlike temperature and rain, so only wind is read.
 */
export async function parseDailyCsv(
  path: string,
  header: CsvHeader<CsvLayout>,
): Promise<NormalsRow[]> {
  const days: z.infer<typeof dailyRowSchema>[] = [];
  await readCsvRows(path, header, ({ position, cells, error }) => {
    if (error) throw new ImportError(`${position}: ${error}`);
    // Snow stations give no daily maximum (FXY). Their short masts in hollows miss most of the wind.
    if (cells.ffm?.trim() && cells.fxy?.trim())
      days.push(parseOrThrow(dailyRowSchema, cells, position));
  });
  return [...groupBy(days, (day) => day.numposte).values()].flatMap((stationDays) => {
    const [{ numposte, lat, lon, alti }] = stationDays;
    const daysByMonth = groupBy(stationDays, (day) => Number(day.aaaammjj.slice(4, 6)));
    const countDays = (month: number): number => daysByMonth.get(month)?.length ?? 0;
    if (MONTHS.some((month) => countDays(month) < MIN_DAY_COUNT_PER_MONTH)) return [];
    return MONTHS.map((month) => ({
      station_id: numposte,
      lat,
      lon,
      alt_m: alti,
      month,
      wind_ms: mean(daysByMonth.get(month)!, (day) => day.ffm),
    }));
  });
}
