import type { ByteRange, DownloadClient } from '../../../infrastructure/download/download-client';
import type { ForecastModel } from '../../../modules/forecast/forecast-models';

/** The file layout of a publisher. */
export interface RunSource {
  model: ForecastModel;
  /** Hours between two runs that are long enough to download, from 00 UTC. */
  runIntervalHours: number;
  /** The file that is published last comes first. */
  listUrls(runTime: Date): string[];
  /** True for a file that only refines the hours, so that a run is imported without it. */
  isOptional?(url: string): boolean;
  /** Finds the messages of a file that the forecast uses. */
  listRanges(client: DownloadClient, url: string): Promise<ByteRange[]>;
}
