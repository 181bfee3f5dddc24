import { existsSync, fstatSync, openSync, readFileSync, readSync } from 'node:fs';
import { appendFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Waymark, WayStretch } from '@vadrouille/domain/trails/trail-ways';

export type WayAttributes = Pick<
  WayStretch,
  'pathType' | 'surface' | 'sacScale' | 'isTunnelOrBridge'
>;

/**
 * The tables of a graph's directory, keyed by way id. Valhalla keeps no walking route, and reports
 * a guessed surface for a way that has none.
 */
interface WayTables {
  'way-attributes': WayAttributes;
  waymarks: Waymark;
}
type TableName = keyof WayTables;

/** A record is a way id as a double, then the index of its value among the distinct ones. */
const ID_BYTES = 8;
const RECORD_BYTES = 12;

interface WayTableWriter<Value> {
  /** Ids must ascend, within and across calls. */
  appendEntries(entries: readonly (readonly [wayId: number, value: Value])[]): Promise<void>;
  close(): Promise<void>;
}

export function createWayTableWriter<Name extends TableName>(
  graphDirectory: string,
  name: Name,
): WayTableWriter<WayTables[Name]> {
  const basePath = path.join(graphDirectory, name);
  const indexesByJson = new Map<string, number>();
  return {
    async appendEntries(entries) {
      const records = Buffer.alloc(entries.length * RECORD_BYTES);
      entries.forEach(([wayId, value], recordIndex) => {
        const json = JSON.stringify(value);
        const valueIndex = indexesByJson.get(json) ?? indexesByJson.size;
        indexesByJson.set(json, valueIndex);
        records.writeDoubleLE(wayId, recordIndex * RECORD_BYTES);
        records.writeUInt32LE(valueIndex, recordIndex * RECORD_BYTES + ID_BYTES);
      });
      await appendFile(`${basePath}.bin`, records);
    },
    close: () => writeFile(`${basePath}.json`, `[${[...indexesByJson.keys()].join()}]`),
  };
}

/** Bisects the file, whose size would otherwise be held in memory: about 100 MB for France. */
function openWayTable<Name extends TableName>(
  graphDirectory: string,
  name: Name,
): (wayId: number) => WayTables[Name] | undefined {
  const basePath = path.join(graphDirectory, name);
  // A graph of version 2 has no tables. It is served until the next import replaces it.
  if (!existsSync(`${basePath}.bin`)) return () => undefined;
  const values = JSON.parse(readFileSync(`${basePath}.json`, 'utf8')) as WayTables[Name][];
  const descriptor = openSync(`${basePath}.bin`, 'r');
  const recordCount = fstatSync(descriptor).size / RECORD_BYTES;
  const record = Buffer.alloc(RECORD_BYTES);
  return (wayId) => {
    let [low, high] = [0, recordCount];
    while (low < high) {
      const middle = (low + high) >>> 1;
      readSync(descriptor, record, 0, RECORD_BYTES, middle * RECORD_BYTES);
      const recordId = record.readDoubleLE(0);
      if (recordId === wayId) return values[record.readUInt32LE(ID_BYTES)];
      if (recordId < wayId) low = middle + 1;
      else high = middle;
    }
    return undefined;
  };
}

export type FindWay = (wayId: number) => (WayAttributes & { waymark?: Waymark }) | undefined;

/** The files stay open until the process exits. */
export function openWayTables(graphDirectory: string): FindWay {
  const findAttributes = openWayTable(graphDirectory, 'way-attributes');
  const findWaymark = openWayTable(graphDirectory, 'waymarks');
  return (wayId) => {
    const attributes = findAttributes(wayId);
    return attributes && { ...attributes, waymark: findWaymark(wayId) };
  };
}
