import { basename } from 'node:path';

import { getLengthM, measureTrack } from '@vadrouille/domain/trails/track';
import { TRAIL_SURFACES } from '@vadrouille/domain/trails/trail-attributes';
import { formatSurfaceKeyword, GPX_DEMO_KEYWORD } from '@vadrouille/domain/trails/write-gpx';

import { groupGpxTracks } from '../../modules/trails/gpx/group-gpx-tracks';
import { readGpx } from '../../modules/trails/gpx/read-gpx';
import { readText } from '../files/read-text';
import type { ParsedSourceFile, SourceRow } from '../sources/source-row';
import { createTrackFields } from './track';

/** Openrunner writes "9157996-Name" or "OR-6674535--Commune:Name"; Geotrek "[Itinéraire] Name". */
const EXPORTER_NAME_PREFIX = /^(\d{6,}-|OR-\d+--[^:]*:|\[Itinéraire\] )/;

/** Geotrek writes the age of the last edit as the description. */
const EXPORTER_DESCRIPTION = /^Modifié ?:/;

/** The catalogue restores the case and the accents of a name in capitals. */
function capitalizeCaselessName(name: string): string {
  return name === name.toLowerCase() ? name.toUpperCase() : name;
}

/** Returns undefined for a name without a letter, such as the date that a receiver writes. */
function cleanGpxName(name = ''): string | undefined {
  const cleanName = name.replace(EXPORTER_NAME_PREFIX, '');
  return /\p{L}/u.test(cleanName) ? cleanName : undefined;
}

/** Reads a GPX file as one trail per track. An unnamed track takes the file's name. */
export async function parseTrailGpx(path: string): Promise<ParsedSourceFile> {
  const { name, author, license, keywords, tracks } = await readGpx(readText(path));
  const fileName = basename(path).normalize();
  const documentName =
    cleanGpxName(name) ?? fileName.replace(/\.gpx(\.gz)?$/i, '').replace(/[-_]+/g, ' ');
  const keywordSet = new Set(keywords?.split(',').map((keyword) => keyword.trim()));
  const isDemo = keywordSet.has(GPX_DEMO_KEYWORD);
  const surface = TRAIL_SURFACES.find((value) => keywordSet.has(formatSurfaceKeyword(value)));
  const rows = groupGpxTracks(tracks).map((track, index, { length: trailCount }): SourceRow => {
    const fallbackName = trailCount > 1 ? `${documentName} ${index + 1}` : documentName;
    const stretches = surface && [
      { startM: 0, endM: getLengthM(measureTrack(track.segments)), surface },
    ];
    return {
      position: `track ${index + 1}`,
      record: {
        // No source prefix: two directories may contain different trails under one file name.
        id: `${encodeURIComponent(fileName)}#${index + 1}`,
        name: capitalizeCaselessName(cleanGpxName(track.name) ?? fallbackName),
        category: 'trail',
        descriptionFr: EXPORTER_DESCRIPTION.test(track.description ?? '')
          ? undefined
          : track.description,
        ...createTrackFields({ track: track.segments, isDemo, stretches }),
      },
    };
  });
  return { rows, attribution: [author, license].filter(Boolean).join(', ') || undefined };
}
