import { TRACK_FILE_MAX_BYTES } from '@vadrouille/domain/walks/limits';
import { Unzip, type UnzipFileInfo, UnzipInflate, unzipSync } from 'fflate';

import { splitBytes } from './decodeChunks';
import { TrackFileError } from './TrackFileError';

/** Deflate expands by at most about 1,000, so one step outputs a few megabytes. */
const INPUT_CHUNK_BYTES = 4096;

/** Reads only the central directory. By the KMZ convention, the document is the first KML file. */
function findDocumentEntry(archive: Uint8Array): UnzipFileInfo {
  const entries: UnzipFileInfo[] = [];
  try {
    unzipSync(archive, {
      filter(entry): boolean {
        entries.push(entry);
        return false;
      },
    });
  } catch {
    throw new TrackFileError('truncated');
  }
  const entry = entries.find(({ name }) => /\.kml$/i.test(name) && !name.startsWith('__MACOSX/'));
  if (!entry) throw new TrackFileError('unsupported');
  if (entry.originalSize > TRACK_FILE_MAX_BYTES) throw new TrackFileError('tooLarge');
  return entry;
}

/** Inflates the KML document step by step, and stops as soon as it exceeds its declared size. */
export function* inflateKmz(archive: Uint8Array): Generator<Uint8Array> {
  const entry = findDocumentEntry(archive);
  const outputChunks: Uint8Array[] = [];
  let byteCount = 0;
  let isComplete = false;
  const unzip = new Unzip((file) => {
    if (file.name !== entry.name) return;
    file.ondata = (error, bytes, isFinal): void => {
      if (error) throw error;
      outputChunks.push(bytes);
      byteCount += bytes.length;
      isComplete = isFinal;
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (const bytes of splitBytes(archive, INPUT_CHUNK_BYTES)) {
    try {
      unzip.push(bytes);
    } catch {
      throw new TrackFileError('invalidFile');
    }
    if (byteCount > entry.originalSize) throw new TrackFileError('invalidFile');
    yield* outputChunks.splice(0);
    if (isComplete) return;
  }
}
