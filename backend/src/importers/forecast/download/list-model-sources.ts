import type { ModelConfig } from '../../../infrastructure/config';
import type { ForecastModel } from '../../../modules/forecast/forecast-models';
import { createAromeSource } from './arome-source';
import { createIfsSource } from './ifs-source';
import type { RunSource } from './run-source';

interface ModelSource {
  model: ForecastModel;
  /** The publisher, then its mirrors. */
  baseUrls: string[];
  createSource: (baseUrl: string) => RunSource;
}

export function listModelSources(config: ModelConfig): ModelSource[] {
  return [
    { model: 'ifs', baseUrls: config.IFS_BASE_URL, createSource: createIfsSource },
    { model: 'arome', baseUrls: [config.AROME_BASE_URL], createSource: createAromeSource },
  ];
}
