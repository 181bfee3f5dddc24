/** The widest value that one 32-bit read covers at any bit offset. */
export const MAX_BIT_WIDTH = 25;

/** Reads an unsigned big-endian value. `bitWidth` is from 1 to `MAX_BIT_WIDTH`. */
export function readBits(view: DataView, bitOffset: number, bitWidth: number): number {
  return (view.getInt32(bitOffset >>> 3) << (bitOffset & 7)) >>> (32 - bitWidth);
}
