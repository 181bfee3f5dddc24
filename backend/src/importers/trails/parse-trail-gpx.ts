import { basename } from 'node:path';

import { readText } from '../files/read-text';
import type { ParsedSourceFile, SourceRow } from '../sources/source-row';
import { readGpx } from './read-gpx';
import { summarizeTrack } from './track';

/** Openrunner writes "9157996-Name" or "OR-6674535--Commune:Name"; Geotrek "[Itinéraire] Name". */
const EXPORTER_NAME_PREFIX = /^(\d{6,}-|OR-\d+--[^:]*:|\[Itinéraire\] )/;

/** Geotrek writes the age of the last edit as the description. */
const EXPORTER_DESCRIPTION = /^Modifié ?:/;

/** Reads a GPX file as one trail per track. An unnamed track takes the file's name. */
export async function parseTrailGpx(path: string): Promise<ParsedSourceFile> {
  const { name, author, license, tracks } = await readGpx(readText(path));
  const fileName = basename(path).normalize();
  const fallbackName = name ?? fileName.replace(/\.gpx(\.gz)?$/i, '').replace(/[-_]+/g, ' ');
  const rows = tracks.map((track, index): SourceRow => ({
    position: `track ${index + 1}`,
    record: {
      // No source prefix: two directories may hold different trails under one file name.
      id: `${encodeURIComponent(fileName)}#${index + 1}`,
      name: track.name?.replace(EXPORTER_NAME_PREFIX, '') || fallbackName,
      category: 'trail',
      descriptionFr: EXPORTER_DESCRIPTION.test(track.description ?? '')
        ? undefined
        : track.description,
      ...summarizeTrack(track.segments),
    },
  }));
  return { rows, attribution: [author, license].filter(Boolean).join(', ') || undefined };
}
