import type { SourceRecord } from '../../backend/src/importers/catalogue/source-record';
import type { GazetteerEntry } from '../../backend/src/geography/geography-input';

export function createSourceRecord(overrides: Partial<SourceRecord> = {}): SourceRecord {
  const id = overrides.id ?? 'guide:1';
  return {
    id,
    attribution: `Publisher ${id.split(':')[0]}`,
    name: 'Château de Montrottier',
    category: 'castle',
    lat: 45.9,
    lon: 6.12,
    ...overrides,
  };
}

export function createGazetteerEntry(overrides: Partial<GazetteerEntry> = {}): GazetteerEntry {
  return {
    name: 'Annecy',
    lat: 45.9,
    lon: 6.12,
    featureCode: 'ADM4',
    departmentCode: '74',
    communeCode: '74010',
    population: 130_000,
    elevationM: 450,
    ...overrides,
  };
}
