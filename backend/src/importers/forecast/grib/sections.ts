const START_MARKER = 'GRIB';
const END_MARKER = '7777';
const INDICATOR_LENGTH = 16;
const SECTION_PREFIX_LENGTH = 5;
const LOCAL_USE_SECTION = 2;
const DATA_SECTION = 7;
export const MAX_MESSAGE_LENGTH = 32 * 1024 * 1024;

/** Reads section 0 from the first bytes of a message. */
export function readMessageLength(message: Buffer): number {
  if (!START_MARKER.startsWith(message.toString('latin1', 0, START_MARKER.length))) {
    throw new Error(`not a GRIB message: it does not start with "${START_MARKER}"`);
  }
  if (message.length < INDICATOR_LENGTH) throw new Error('truncated in section 0');
  if (message[7] !== 2) throw new Error(`GRIB edition ${message[7]} is not supported`);
  const length = Number(message.readBigUInt64BE(8));
  if (length <= INDICATOR_LENGTH || length > MAX_MESSAGE_LENGTH) {
    throw new Error(
      `message length (${length}) must be from ${INDICATOR_LENGTH + 1} to ${MAX_MESSAGE_LENGTH}`,
    );
  }
  return length;
}

export function assertSectionLength(section: Buffer, minLength: number): void {
  if (section.length < minLength) {
    throw new Error(`section ${section[4]} has ${section.length} bytes, expected ${minLength}`);
  }
}

/** Returns a view of a section. `message` may end anywhere after that section. */
export function findSection(message: Buffer, sectionNumber: number, minLength: number): Buffer {
  let offset = INDICATOR_LENGTH;
  for (let number = 1; ; number++) {
    if (number === LOCAL_USE_SECTION && message[offset + 4] !== number) continue;
    const length = message[offset + 4] === number ? message.readUInt32BE(offset) : 0;
    if (length < SECTION_PREFIX_LENGTH || offset + length > message.length) {
      throw new Error(`section ${number} is missing or truncated`);
    }
    if (number === sectionNumber) {
      const section = message.subarray(offset, offset + length);
      assertSectionLength(section, minLength);
      return section;
    }
    offset += length;
  }
}

export interface PackedData {
  /** The packed values and the end marker, so that a 32-bit read at any value is in bounds. */
  view: DataView;
  bitCount: number;
}

export function findPackedData(message: Buffer): PackedData {
  const data = findSection(message, DATA_SECTION, 0).subarray(SECTION_PREFIX_LENGTH);
  const trailer = message.subarray(data.byteOffset - message.byteOffset + data.length);
  if (trailer.length > END_MARKER.length) {
    throw new Error('data follows section 7: a message with several fields is not supported');
  }
  if (trailer.toString('latin1') !== END_MARKER) {
    throw new Error(`truncated or damaged: the message does not end with "${END_MARKER}"`);
  }
  return {
    view: new DataView(data.buffer, data.byteOffset, data.length + END_MARKER.length),
    bitCount: data.length * 8,
  };
}

/** Reads a big-endian integer in sign-and-magnitude form. */
export function readSignedInteger(section: Buffer, offset: number, byteCount: number): number {
  const value = section.readUIntBE(offset, byteCount);
  const signBit = 2 ** (byteCount * 8 - 1);
  return value < signBit ? value : signBit - value;
}
