import type { ByteRange } from '../../../infrastructure/download/download-client';
import { FORECAST_MODELS } from '../../../modules/forecast/forecast-models';
import { identifyField, type Variable } from '../forecast-variables';
import { scanMessages } from '../grib/scan-messages';
import { STEP_VARIABLES } from '../list-steps';
import type { RunSource } from './run-source';

const HOUR_RANGES = '49H51H 43H48H 37H42H 31H36H 25H30H 19H24H 13H18H 07H12H 00H06H'.split(' ');

const SP1_VARIABLES: readonly Variable[] = [...STEP_VARIABLES, 'cloudCover', 'gustKmh'];
const SP2_VARIABLES: readonly Variable[] = ['terrainM', 'capeJkg'];

/** Météo-France's packages have no index, so each message's header is read by byte range. */
export function createAromeSource(baseUrl: string): RunSource {
  return {
    model: 'arome',
    runIntervalHours: FORECAST_MODELS.arome.runIntervalHours,

    listUrls(runTime): string[] {
      const run = runTime.toISOString().replace('.000', '');
      const formatUrl = (name: string, hours: string): string =>
        `${baseUrl}/${run}/arome/0025/${name}/arome__0025__${name}__${hours}__${run}.grib2`;
      return HOUR_RANGES.flatMap((hours) => [formatUrl('SP1', hours), formatUrl('SP2', hours)]);
    },

    // The first file of SP2 has the terrain.
    isOptional: (url) => url.includes('__SP2__') && !url.includes('__00H06H__'),

    async listRanges(client, url): Promise<ByteRange[]> {
      const variables = url.includes('__SP1__') ? SP1_VARIABLES : SP2_VARIABLES;
      const byteCount = await client.fetchByteCount(url);
      return scanMessages(
        { byteCount, readRange: (range) => client.fetchRange(url, range) },
        (header, range) => {
          const variable = identifyField(header)?.variable;
          return variable && variables.includes(variable) ? range : undefined;
        },
      );
    },
  };
}
