export type ForecastModel = 'ifs' | 'arome';

interface ModelDescription {
  name: string;
  publisher: string;
  license: string;
  /** The model with the highest priority provides a day that several models cover. */
  priority: number;
  /** Hours between two runs, from 00 UTC. */
  runIntervalHours: number;
  /** The last step of a complete run. */
  rangeHours: number;
  /** Hours after Paris midnight that a covered day may lack. A 00 UTC run starts 1 or 2 h late. */
  maxMissingHours: number;
}

export const FORECAST_MODELS: Record<ForecastModel, ModelDescription> = {
  ifs: {
    name: 'IFS',
    publisher: 'ECMWF',
    license: 'CC BY 4.0',
    priority: 1,
    runIntervalHours: 6,
    rangeHours: 192,
    maxMissingHours: 2,
  },
  arome: {
    name: 'AROME',
    publisher: 'Météo-France',
    license: 'Licence Ouverte 2.0',
    priority: 2,
    runIntervalHours: 3,
    rangeHours: 51,
    maxMissingHours: 0,
  },
};
