import { TrackFileError } from './TrackFileError';

const BATCH_MESSAGE_COUNT = 200;
const HEADER_BYTES = 12;
const CRC_BYTES = 2;
const DATA_SIZE_OFFSET = 4;

/** The bits of a message's first byte. */
const COMPRESSED_TIMESTAMP = 0x80;
const DEFINITION = 0x40;
const DEVELOPER_FIELDS = 0x20;

/** The global number of the messages that hold positions. Each has a timestamp. */
const RECORD_MESSAGE_NUMBER = 20;

interface Definition {
  bytes: Uint8Array;
  messageBytes: number;
  isRecord: boolean;
}

export function isFitFile(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(8, HEADER_BYTES)) === '.FIT';
}

function readDefinition(data: Uint8Array): Definition {
  const [header = 0, , isBigEndian, firstByte = 0, secondByte = 0] = data;
  let [offset, messageBytes] = [5, 1];
  for (let listCount = header & DEVELOPER_FIELDS ? 2 : 1; listCount > 0; listCount--) {
    for (let fieldCount = data[offset++] ?? 0; fieldCount > 0; fieldCount--, offset += 3) {
      messageBytes += data[offset + 1] ?? 0;
    }
  }
  const number = isBigEndian ? firstByte * 256 + secondByte : secondByte * 256 + firstByte;
  return {
    bytes: data.subarray(0, offset),
    messageBytes,
    isRecord: number === RECORD_MESSAGE_NUMBER,
  };
}

/** The result has no CRC. */
function createBatch(file: Uint8Array, parts: Uint8Array[]): ArrayBuffer {
  const dataBytes = parts.reduce((sum, { length }) => sum + length, 0);
  const batch = new Uint8Array(HEADER_BYTES + dataBytes + CRC_BYTES);
  batch.set([HEADER_BYTES, ...file.subarray(1, HEADER_BYTES)]);
  new DataView(batch.buffer).setUint32(DATA_SIZE_OFFSET, dataBytes, true);
  let offset = HEADER_BYTES;
  for (const part of parts) {
    batch.set(part, offset);
    offset += part.length;
  }
  return batch.buffer;
}

/**
 * Cuts a FIT file between messages into small files, each with the definitions then in force.
 * fit-file-parser decodes a file in one task, which takes seconds for a long activity.
 */
export function* splitFitFile(file: Uint8Array): Generator<ArrayBuffer> {
  const dataOffset = file[0] ?? 0;
  const view = new DataView(file.buffer, file.byteOffset);
  const endOffset = dataOffset + view.getUint32(DATA_SIZE_OFFSET, true);
  if (endOffset > file.length) throw new TrackFileError('truncated');

  const definitions = new Map<number, Definition>();
  let [batchOffset, messageCount] = [dataOffset, 0];
  let prefix: Uint8Array[] = [];
  for (let offset = dataOffset; offset < endOffset; messageCount++) {
    const header = file[offset] ?? 0;
    const isCompressed = (header & COMPRESSED_TIMESTAMP) !== 0;
    const localNumber = isCompressed ? (header >> 5) & 0x03 : header & 0x0f;
    if (!isCompressed && header & DEFINITION) {
      const definition = readDefinition(file.subarray(offset, endOffset));
      definitions.set(localNumber, definition);
      offset += definition.bytes.length;
      continue;
    }
    const definition = definitions.get(localNumber);
    if (!definition) throw new TrackFileError('invalidFile');
    // A compressed timestamp is relative to an earlier one, which must be in the same batch.
    if (messageCount >= BATCH_MESSAGE_COUNT && definition.isRecord && !isCompressed) {
      yield createBatch(file, [...prefix, file.subarray(batchOffset, offset)]);
      prefix = [...definitions.values()].map(({ bytes }) => bytes);
      [batchOffset, messageCount] = [offset, 0];
    }
    offset += definition.messageBytes;
  }
  yield createBatch(file, [...prefix, file.subarray(batchOffset, endOffset)]);

  // A device can append further files, such as the heart rates of a chest strap.
  const nextFile = file.subarray(endOffset + CRC_BYTES);
  if (isFitFile(nextFile)) yield* splitFitFile(nextFile);
}
