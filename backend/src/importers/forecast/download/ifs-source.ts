import { range } from 'd3-array';
import { z } from 'zod';

import type { ByteRange } from '../../../infrastructure/download/download-client';
import { PRESSURE_LEVELS_HPA } from '../../../modules/forecast/pressure-levels';
import { MAX_MESSAGE_LENGTH } from '../grib/sections';
import type { RunSource } from './run-source';

/** Every 3 h to 144 h, then every 6 h. 192 h covers seven days until the next run is out. */
export const IFS_STEP_HOURS = [...range(0, 144, 3), ...range(144, 193, 6)];

const STEP_PARAMETERS = [
  ...['2t', 'mx2t3', 'mn2t3', 'mx2t6', 'mn2t6', '10u', '10v', 'tp', 'tcc'],
  ...['10fg', '10fg3', '10fg6', '2d', 'mucape', 'sd', 'rsn'],
  ...PRESSURE_LEVELS_HPA.flatMap((level) => [`t@${level}`, `u@${level}`, `v@${level}`]),
];
/** These give the land mask and the terrain, so one step is enough. */
const SURFACE_PARAMETERS = ['lsm', 'sp', 'msl'];
const SURFACE_STEP_HOUR = 6;

const indexEntrySchema = z.object({
  param: z.string(),
  levelist: z.coerce.string().optional(),
  _offset: z.int().nonnegative(),
  _length: z.int().positive().max(MAX_MESSAGE_LENGTH),
});

function formatFileSuffix(hour: number): string {
  return `-${hour}h-oper-fc.grib2`;
}

function parseIndex(text: string): z.infer<typeof indexEntrySchema>[] {
  const lines = text.trim().split('\n');
  return lines.map((line, index) => {
    try {
      return indexEntrySchema.parse(JSON.parse(line));
    } catch (cause) {
      const expected = 'a JSON object with param, _offset and _length';
      throw new Error(`line ${index + 1} of the index is not ${expected}`, { cause });
    }
  });
}

/** ECMWF open data: one file per step, with an index of its messages beside it. */
export function createIfsSource(baseUrl: string): RunSource {
  return {
    model: 'ifs',
    // The 06 and 18 UTC runs end before the seventh day.
    runIntervalHours: 12,

    listUrls(runTime): string[] {
      const date = runTime.toISOString().slice(0, 10).replaceAll('-', '');
      const hour = runTime.toISOString().slice(11, 13);
      const prefix = `${baseUrl}/${date}/${hour}z/ifs/0p25/oper/${date}${hour}0000`;
      return IFS_STEP_HOURS.map((stepHour) => prefix + formatFileSuffix(stepHour)).reverse();
    },

    async listRanges(client, url): Promise<ByteRange[]> {
      const indexUrl = url.replace(/grib2$/, 'index');
      const parameters = url.endsWith(formatFileSuffix(SURFACE_STEP_HOUR))
        ? [...STEP_PARAMETERS, ...SURFACE_PARAMETERS]
        : STEP_PARAMETERS;
      return parseIndex(await client.fetchText(indexUrl))
        .filter(({ param, levelist }) =>
          parameters.includes(levelist ? `${param}@${levelist}` : param),
        )
        .map((entry) => ({ offset: entry._offset, length: entry._length }));
    },
  };
}
