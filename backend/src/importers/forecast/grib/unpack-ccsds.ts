import { readBits } from './read-bits';
import type { PackedData } from './sections';

const BLOCKS_PER_SEGMENT = 64;
/** The zero-block count that stands for the remainder of the segment. */
const REMAINDER_OF_SEGMENT = 5;
const TRUNCATION_MESSAGE = 'the CCSDS stream ends before its last value';

export interface CcsdsOptions {
  bitWidth: number;
  blockSize: number;
  /** Blocks from one reference sample to the next. */
  referenceInterval: number;
}

/** The adaptive entropy decoder of CCSDS 121.0-B-3, for unsigned, preprocessed samples. */
class EntropyDecoder {
  private bitOffset = 0;
  private readonly view: DataView;
  private readonly optionIdWidth: number;

  constructor(
    private readonly data: PackedData,
    private readonly options: CcsdsOptions,
    private readonly samples: Int32Array,
  ) {
    this.view = data.view;
    this.optionIdWidth = Math.max(3, Math.ceil(Math.log2(options.bitWidth)));
  }

  /** Writes the reference sample at `start`, then prediction residuals up to at least `end`. */
  decodeInterval(start: number, end: number): void {
    const { bitWidth, blockSize } = this.options;
    const uncompressedId = (1 << this.optionIdWidth) - 1;
    let index = start;
    while (index < end) {
      const blockStart = index;
      let blockEnd = index + blockSize;
      const optionId = this.readValue(this.optionIdWidth);
      const isSecondExtension = optionId === 0 && this.readValue(1) === 1;
      if (index === start) this.samples[index++] = this.readValue(bitWidth);

      if (optionId === uncompressedId) {
        this.appendLowBits(index, blockEnd, bitWidth);
      } else if (optionId > 0) {
        this.decodeUnaryCodes(index, blockEnd);
        if (optionId > 1) this.appendLowBits(index, blockEnd, optionId - 1);
      } else if (isSecondExtension) {
        this.decodePairs(index, blockEnd);
      } else {
        const blockCount = this.readZeroBlockCount((blockStart - start) / blockSize);
        blockEnd = blockStart + blockCount * blockSize;
      }
      index = blockEnd;
    }
    if (this.bitOffset > this.data.bitCount) throw new Error(TRUNCATION_MESSAGE);
  }

  private readValue(bitWidth: number): number {
    const value = readBits(this.view, this.bitOffset, bitWidth);
    this.bitOffset += bitWidth;
    return value;
  }

  /** Reads a fundamental sequence codeword: its value is the number of 0 bits before a 1. */
  private readUnaryCode(): number {
    const start = this.bitOffset;
    let offset = start;
    let bits = this.view.getInt32(offset >>> 3) << (offset & 7);
    while (bits === 0) {
      offset = (offset & ~7) + 32;
      bits = this.view.getInt32(offset >>> 3);
    }
    offset += Math.clz32(bits);
    this.bitOffset = offset + 1;
    return offset - start;
  }

  /** The hot loop: it consumes every codeword of a 32-bit word before it reads the next word. */
  private decodeUnaryCodes(start: number, end: number): void {
    const { view, samples } = this;
    let index = start;
    while (index < end) {
      let offset = this.bitOffset;
      let bits = view.getInt32(offset >>> 3) << (offset & 7);
      if (bits === 0) {
        samples[index++] = this.readUnaryCode();
        continue;
      }
      do {
        const zeroCount = Math.clz32(bits);
        samples[index++] = zeroCount;
        bits = (bits << zeroCount) << 1;
        offset += zeroCount + 1;
      } while (bits !== 0 && index < end);
      this.bitOffset = offset;
    }
  }

  private appendLowBits(start: number, end: number, bitWidth: number): void {
    const { view, samples } = this;
    let offset = this.bitOffset;
    for (let index = start; index < end; index++, offset += bitWidth) {
      samples[index] = (samples[index]! << bitWidth) | readBits(view, offset, bitWidth);
    }
    this.bitOffset = offset;
  }

  /** The second-extension option codes (a, b) as (a + b)(a + b + 1) / 2 + b. */
  private decodePairs(start: number, end: number): void {
    for (let index = start; index < end; index++) {
      const code = this.readUnaryCode();
      const sum = Math.floor((Math.sqrt(8 * code + 1) - 1) / 2);
      const second = code - (sum * (sum + 1)) / 2;
      // A reference sample replaces the first value of the first pair.
      if (index % 2 === 0) this.samples[index++] = sum - second;
      this.samples[index] = second;
    }
  }

  private readZeroBlockCount(blockIndex: number): number {
    const code = this.readUnaryCode() + 1;
    const remainingCount = this.options.referenceInterval - blockIndex;
    if (code === REMAINDER_OF_SEGMENT) {
      return Math.min(remainingCount, BLOCKS_PER_SEGMENT - (blockIndex % BLOCKS_PER_SEGMENT));
    }
    const blockCount = code > REMAINDER_OF_SEGMENT ? code - 1 : code;
    if (blockCount > remainingCount) {
      throw new Error(`CCSDS zero-block count (${blockCount}) exceeds its reference interval`);
    }
    return blockCount;
  }
}

/** Inverts the unit-delay predictor and its mapping of signed errors to residuals. */
function restoreSamples(samples: Int32Array, start: number, end: number, bitWidth: number): void {
  const maxSample = (1 << bitWidth) - 1;
  let sample = samples[start]!;
  for (let index = start + 1; index < end; index++) {
    const residual = samples[index]!;
    const magnitude = (residual >>> 1) + (residual & 1);
    if (magnitude <= sample && magnitude <= maxSample - sample) {
      sample += (residual >>> 1) ^ -(residual & 1);
    } else if (residual >>> bitWidth === 0) {
      sample = sample <= maxSample >> 1 ? residual : maxSample - residual;
    } else {
      throw new Error(`CCSDS residual (${residual >>> 0}) exceeds ${bitWidth} bits`);
    }
    samples[index] = sample;
  }
}

/** Decodes the first `valueCount` integers of data representation template 5.42. */
export function unpackCcsds(
  data: PackedData,
  options: CcsdsOptions,
  valueCount: number,
): Int32Array {
  const samples = new Int32Array(valueCount + options.blockSize);
  const decoder = new EntropyDecoder(data, options, samples);
  const intervalSize = options.blockSize * options.referenceInterval;
  try {
    for (let start = 0; start < valueCount; start += intervalSize) {
      const end = Math.min(start + intervalSize, valueCount);
      decoder.decodeInterval(start, end);
      restoreSamples(samples, start, end, options.bitWidth);
    }
  } catch (cause) {
    // DataView throws a RangeError for a read past its end.
    throw cause instanceof RangeError ? new Error(TRUNCATION_MESSAGE, { cause }) : cause;
  }
  return samples.subarray(0, valueCount);
}
