import {
  BACKUP_MAX_BYTES,
  BACKUP_RECORD_MAX_BYTES,
  BACKUP_VERSION,
  BackupError,
  backupHeaderSchema,
  type BackupRecord,
  backupRecordSchema,
  backupTrailerSchema,
} from '@vadrouille/domain/backup/backup-format';

import type { PickedFile } from '@/services/files/pickedFile';

const LINE_FEED = 0x0a;
const HEADER_MAX_BYTES = 1000;

/** Returns undefined for a blank line, and null for one that is not JSON in UTF-8. */
function parseLine(parts: readonly Uint8Array[]): unknown {
  try {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    const texts = parts.map((part) => decoder.decode(part, { stream: true }));
    const text = texts.join('') + decoder.decode();
    return text.trim() === '' ? undefined : JSON.parse(text);
  } catch {
    return null;
  }
}

function checkHeader(value: unknown): void {
  const version = backupHeaderSchema.safeParse(value).data?.version;
  if (version === undefined) throw new BackupError('foreign', 'The first line is not a header');
  if (version > BACKUP_VERSION) {
    throw new BackupError('newer', `version (${version}) exceeds ${BACKUP_VERSION}`);
  }
}

/**
 * Calls `handleRecord` with each record and the share of the file read so far, and keeps one in
 * memory. It throws a `BackupError` at the first fault, which can follow valid records.
 */
export async function readBackup(
  { sizeBytes, readChunks }: PickedFile,
  handleRecord: (record: BackupRecord, progress: number) => Promise<void>,
): Promise<void> {
  if (sizeBytes > BACKUP_MAX_BYTES) {
    throw new BackupError('oversized', `sizeBytes (${sizeBytes}) exceeds ${BACKUP_MAX_BYTES}`);
  }
  let [hasHeader, hasTrailer] = [false, false];
  let [recordCount, byteCount, lineByteCount] = [0, 0, 0];
  let lineParts: Uint8Array[] = [];

  function appendBytes(bytes: Uint8Array): void {
    lineParts.push(bytes);
    byteCount += bytes.length;
    lineByteCount += bytes.length;
    const maxBytes = hasHeader ? BACKUP_RECORD_MAX_BYTES : HEADER_MAX_BYTES;
    if (lineByteCount <= maxBytes) return;
    throw new BackupError(hasHeader ? 'oversized' : 'foreign', `A line exceeds ${maxBytes} bytes`);
  }

  async function handleLine(invalidLineCode: 'damaged' | 'truncated'): Promise<void> {
    const value = parseLine(lineParts);
    [lineParts, lineByteCount] = [[], 0];
    if (value === undefined) return;
    if (!hasHeader) {
      checkHeader(value);
      hasHeader = true;
      return;
    }
    if (hasTrailer) throw new BackupError('damaged', 'A line follows the trailer');
    hasTrailer = backupTrailerSchema.safeParse(value).data?.recordCount === recordCount;
    if (hasTrailer) return;
    recordCount += 1;
    const record = backupRecordSchema.safeParse(value).data;
    if (!record) throw new BackupError(invalidLineCode, `Record ${recordCount} is invalid`);
    await handleRecord(record, byteCount / sizeBytes);
  }

  await readChunks(async (bytes) => {
    let start = 0;
    for (let end = bytes.indexOf(LINE_FEED); end >= 0; end = bytes.indexOf(LINE_FEED, start)) {
      appendBytes(bytes.subarray(start, end + 1));
      await handleLine('damaged');
      start = end + 1;
    }
    appendBytes(bytes.subarray(start));
  });
  await handleLine('truncated');
  if (!hasHeader) throw new BackupError('foreign', 'The file is empty');
  if (!hasTrailer) throw new BackupError('truncated', `No trailer after ${recordCount} records`);
}
